import { CommandError } from '../runCommand';

const MAX_LISTED_PROBLEMS = 30;

export function throwIfProblems(problems: string[]): void {
  if (problems.length === 0) return;
  const lines = problems.slice(0, MAX_LISTED_PROBLEMS);
  if (problems.length > lines.length) lines.push(`… and ${problems.length - lines.length} more`);
  throw new CommandError(lines.join('\n'));
}
