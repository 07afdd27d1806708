import type { DatasetFile } from './datasetFile';
import { DATASET_FILE_SCHEMA } from './datasetFileSchema';
import { findDatasetProblems } from './rules/findDatasetProblems';

type DatasetValidation = { kind: 'valid'; file: DatasetFile } | { kind: 'invalid'; problems: string[] };

/** Checks the shape of `value`, then the rules between its values. The `problems` are for developers. */
export function validateDatasetFile(value: unknown): DatasetValidation {
  const parsed = DATASET_FILE_SCHEMA.safeParse(value);
  if (!parsed.success) {
    const problems = parsed.error.issues.map(
      ({ path, message }) => `${path.join('.') || 'file'}: ${message}`,
    );
    return { kind: 'invalid', problems };
  }

  const problems = findDatasetProblems(parsed.data).map(({ message }) => message);
  return problems.length > 0 ? { kind: 'invalid', problems } : { kind: 'valid', file: parsed.data };
}
