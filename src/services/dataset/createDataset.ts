import type { DatasetFile, DegreeSpecificTable, Fluid, HoldoverTable } from './datasetFile';
import type { Authority, FluidType, Publisher } from './vocabulary';

/** A dataset file with its indexes. A table key is the fluid id, or the fluid type for generic tables. */
export interface Dataset extends DatasetFile {
  authority: Authority;
  fluidsById: Map<string, Fluid>;
  holdoverTablesByKey: Map<string, HoldoverTable[]>;
  degreeSpecificTablesByKey: Map<string, DegreeSpecificTable[]>;
}

export function getPublisher(authority: Authority): Publisher {
  return authority === 'EASA' ? 'FAA' : authority;
}

function indexTables<Table extends { fluidId: string | null; fluidType: FluidType }>(
  tables: Table[],
): Map<string, Table[]> {
  const tablesByKey = new Map<string, Table[]>();
  for (const table of tables) {
    const key = table.fluidId ?? table.fluidType;
    tablesByKey.set(key, [...(tablesByKey.get(key) ?? []), table]);
  }
  return tablesByKey;
}

export function createDataset(file: DatasetFile, authority: Authority): Dataset {
  return {
    ...file,
    authority,
    fluidsById: new Map(file.fluids.map((fluid) => [fluid.id, fluid])),
    holdoverTablesByKey: indexTables(file.holdoverTables),
    degreeSpecificTablesByKey: indexTables(file.degreeSpecificTables),
  };
}
