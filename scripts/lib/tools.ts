import { execa, type Options } from 'execa';
import { CommandError } from './cli';
import { ROOT_DIRECTORY } from './paths';

/** Keeps Expo and Next from making network requests of their own. */
export const OFFLINE_TOOL_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NEXT_TELEMETRY_DISABLED: '1',
};

/** Runs a locally installed tool to completion, with its output on the terminal. */
export async function runTool(
  command: string,
  commandArguments: string[],
  options: Pick<Options, 'cwd' | 'env'> = {},
): Promise<void> {
  const { failed, exitCode } = await execa(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    ...options,
    env: { ...OFFLINE_TOOL_ENVIRONMENT, ...options.env },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  if (failed)
    throw new CommandError(
      `"${[command, ...commandArguments].join(' ')}" failed with exitCode=${exitCode}`,
    );
}
