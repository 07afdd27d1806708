import { CommandError, runCommand } from './runCommand';

const USAGE = 'Usage: npm run copy -- [--force] <source> <target>';
let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => {
  jest.restoreAllMocks();
  process.exitCode = undefined;
});

function runCopyCommand(commandArguments, main) {
  jest.replaceProperty(process, 'argv', ['node', 'copy.ts', ...commandArguments]);
  return runCommand({ script: 'copy', positionals: ['source', 'target'], flags: ['force'] }, main);
}

it('passes named positionals and flags', async () => {
  const main = jest.fn();
  await runCopyCommand(['a', '--force', 'b'], main);

  expect(main).toHaveBeenCalledWith({ source: 'a', target: 'b' }, new Set(['force']));
});

it.each(['a', 'a b c', 'a b --froce'])('prints the usage and exits with 2 for "%s"', async (line) => {
  const main = jest.fn();
  await runCopyCommand(line.split(' '), main);

  expect(main).not.toHaveBeenCalled();
  expect(consoleError).toHaveBeenCalledWith(USAGE);
  expect(process.exitCode).toBe(2);
});

it('prints a CommandError without its stack and exits with 1', async () => {
  await runCopyCommand(['a', 'b'], () => Promise.reject(new CommandError('a: file not found')));

  expect(consoleError).toHaveBeenCalledWith('a: file not found');
  expect(process.exitCode).toBe(1);
});
