import { parseArgs } from 'node:util';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

/** An expected failure, such as invalid input or a failed check. It is printed without a stack trace. */
export class CommandError extends Error {}

interface CommandSyntax<Positional extends string, Flag extends string> {
  /** The npm script, for example "data:import". */
  script: string;
  /** The names of the required positional arguments, in order. */
  positionals?: readonly Positional[];
  /** The names of the boolean options, without the leading dashes. */
  flags?: readonly Flag[];
}

function formatUsage({ script, positionals = [], flags = [] }: CommandSyntax<string, string>): string {
  const parameters = [...flags.map((flag) => `[--${flag}]`), ...positionals.map((name) => `<${name}>`)];
  return `Usage: npm run ${script}${parameters.length > 0 ? ` -- ${parameters.join(' ')}` : ''}`;
}

function isExpectedError(error: unknown): error is Error {
  return error instanceof CommandError || (error instanceof Error && 'syscall' in error);
}

/**
 * Checks `process.argv` against `syntax` and calls `main`. Sets the exit code to 2 for a usage error
 * and to 1 when `main` throws.
 */
export async function runCommand<Positional extends string = never, Flag extends string = never>(
  syntax: CommandSyntax<Positional, Flag>,
  main: (positionals: Record<Positional, string>, flags: ReadonlySet<Flag>) => void | Promise<void>,
): Promise<void> {
  const { positionals: positionalNames = [], flags: flagNames = [] } = syntax;
  const { positionals, values } = parseArgs({ args: process.argv.slice(2), strict: false });
  if (values.help) {
    console.log(formatUsage(syntax));
    return;
  }

  const flags = new Set(flagNames.filter((flag) => values[flag] === true));
  const hasUnknownOption = flags.size !== Object.keys(values).length;
  if (hasUnknownOption || positionals.length !== positionalNames.length || positionals.includes('')) {
    console.error(formatUsage(syntax));
    process.exitCode = USAGE_EXIT_CODE;
    return;
  }

  try {
    const entries = positionalNames.map((name, index) => [name, positionals[index]]);
    await main(Object.fromEntries(entries) as Record<Positional, string>, flags);
  } catch (error) {
    console.error(isExpectedError(error) ? error.message : error);
    process.exitCode = FAILURE_EXIT_CODE;
  }
}
