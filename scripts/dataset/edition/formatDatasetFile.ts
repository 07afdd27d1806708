import type { DatasetFile } from '../../../src/services/dataset/datasetFile';

function formatProperties(value: object): string[] {
  return Object.entries(value).map(
    ([key, property]) => `"${key}":${key === 'columns' ? JSON.stringify(property) : formatValue(property)}`,
  );
}

function formatValue(value: unknown): string {
  if (Array.isArray(value) && value.length > 0) return `[\n${value.map(formatValue).join(',\n')}\n]`;
  const isTable = typeof value === 'object' && value !== null && 'rows' in value;
  return isTable ? `{${formatProperties(value).join(',')}}` : JSON.stringify(value);
}

/** Returns JSON with one fluid or table row per line, so that a changed figure changes one line. */
export function formatDatasetFile(file: DatasetFile): string {
  return `{\n${formatProperties(file).join(',\n')}\n}\n`;
}
