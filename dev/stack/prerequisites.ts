import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import { CommandError } from '../../scripts/lib/cli';
import { LOOPBACK_HOST, PORTS } from '../environment';

async function assertInstalled(
  command: string,
  versionFlag: string,
  description: string,
): Promise<void> {
  const { failed } = await execa(command, [versionFlag], { reject: false });
  if (failed)
    throw new CommandError(`"${command}" was not found on PATH. Install ${description} first.`);
}

async function assertPortFree(service: string, port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch(() => {
    throw new CommandError(
      `Port ${port} (${service}) is in use. Stop its process, or set JABSTEP_PORT_OFFSET.`,
    );
  });
  await once(server.close(), 'close');
}

export async function assertPrerequisites(): Promise<void> {
  for (const [service, port] of Object.entries(PORTS)) await assertPortFree(service, port);
  await assertInstalled('java', '-version', 'a Java runtime');
  await assertInstalled('firebase', '--version', 'the Firebase CLI');
}
