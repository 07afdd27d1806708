import { spawnSync } from 'node:child_process';
import { CommandError } from '../runCommand';

const MAX_OUTPUT_BYTES = 64_000_000;

/** Returns stdout. Throws a CommandError with the process output when the exit code is not 0. */
export function runProcess(executable: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(executable, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new CommandError(`${executable} ${args.join(' ')} exited with code ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runReactNativeCli(args: string[]): string {
  return runProcess(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
