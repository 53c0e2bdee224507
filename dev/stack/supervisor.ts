import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { CommandError, runCommand } from '../../scripts/lib/cli';
import { resolveFromRoot } from '../../scripts/lib/paths';
import { OFFLINE_TOOL_ENVIRONMENT } from '../../scripts/lib/tools';
import { LOOPBACK_HOST } from '../environment';

const STARTUP_TIMEOUT_MS = 180_000;
const INTERRUPTED_EXIT_CODE = 130;

interface ProcessOptions {
  command: string;
  commandArguments: string[];
  cwd: string;
  env?: Record<string, string | undefined>;
  /** The process is ready once a line of its output matches. */
  readyPattern: RegExp;
  /** Matching lines are also printed. All output goes to the log file. */
  echoPattern?: RegExp;
}

/** Starts servers and child processes, and stops them in reverse order. */
export class Supervisor {
  readonly outputDirectory: string;
  private readonly cleanups: (() => unknown)[] = [];
  private stopping: Promise<void> | undefined;

  constructor(name: string) {
    this.outputDirectory = resolveFromRoot('.output', name);
    mkdirSync(this.outputDirectory, { recursive: true });
  }

  addCleanup(cleanup: () => unknown): void {
    this.cleanups.unshift(cleanup);
  }

  async startHttpServer(port: number, listener: RequestListener): Promise<void> {
    const server = createServer(listener).listen(port, LOOPBACK_HOST);
    await once(server, 'listening');
    this.addCleanup(() => server.close().closeAllConnections());
  }

  async startProcess({
    command,
    commandArguments,
    cwd,
    env,
    readyPattern,
    echoPattern,
  }: ProcessOptions): Promise<void> {
    const logPath = join(this.outputDirectory, `${command}.log`);
    const log = createWriteStream(logPath);
    // Detached, so that Ctrl-C reaches the child once: a second SIGINT aborts the emulators' export.
    const child = execa(command, commandArguments, {
      cwd,
      env: { ...OFFLINE_TOOL_ENVIRONMENT, ...env },
      preferLocal: true,
      detached: true,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    });
    this.addCleanup(() => {
      child.kill('SIGINT');
      return child;
    });

    const readiness = new Promise<boolean>((resolve) => {
      createInterface({ input: child.all }).on('line', (line) => {
        log.write(`${line}\n`);
        if (echoPattern?.test(line)) console.log(line);
        if (readyPattern.test(line)) resolve(true);
      });
    });
    const isReady = await Promise.race([
      readiness,
      child.then(() => false),
      sleep(STARTUP_TIMEOUT_MS, false, { ref: false }),
    ]);
    if (!isReady) throw new CommandError(`${command} did not start. See ${logPath}`);
  }

  stop(): Promise<void> {
    this.stopping ??= this.runCleanups();
    return this.stopping;
  }

  private async runCleanups(): Promise<void> {
    for (const cleanup of this.cleanups) await cleanup();
  }
}

/** Runs `main`, then stops everything that it started and exits. A signal does the same. */
export async function runSupervised(
  name: string,
  main: (supervisor: Supervisor) => Promise<void>,
): Promise<void> {
  const supervisor = new Supervisor(name);
  const signal = new Promise((resolve) => {
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, resolve);
  });
  const receivedSignal = await Promise.race([runCommand(() => main(supervisor)), signal]);
  await supervisor.stop();
  process.exit(receivedSignal ? INTERRUPTED_EXIT_CODE : process.exitCode);
}

export function waitForSignal(): Promise<never> {
  return new Promise(() => undefined);
}
