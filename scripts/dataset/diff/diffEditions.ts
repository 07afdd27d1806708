import type { Edition } from '../../../src/services/dataset/datasetFile';
import { EDITION_SCHEMA } from '../../../src/services/dataset/datasetFileSchema';
import {
  ALLOWANCE_FORMAT,
  DEGREE_SPECIFIC_FORMAT,
  FLUID_FORMAT,
  HOLDOVER_FORMAT,
  VISIBILITY_FORMAT,
  type EditionRecords,
  type FluidRecord,
} from '../edition/editionFormat';
import { groupByColumns } from '../groupBy';
import { describeFluid, formatCount } from '../reportText';
import { diffRecords, SECTIONS, type Difference } from './diffRecords';

interface EditionDiff {
  differences: Difference[];
  /** True when only one edition has degree-specific times. An edition extracted from the PDF has none. */
  isDegreeSpecificSkipped: boolean;
}

function diffEditionFields(oldEdition: Edition, newEdition: Edition): Difference[] {
  return EDITION_SCHEMA.keyof()
    .options.filter((field) => oldEdition[field] !== newEdition[field])
    .map((field) => ({
      section: 'Other changes',
      text: `${field} ${oldEdition[field]} → ${newEdition[field]}`,
    }));
}

function listExclusiveFluids(
  section: Difference['section'],
  fluids: FluidRecord[],
  otherFluids: FluidRecord[],
): Difference[] {
  const otherIds = new Set(otherFluids.map((fluid) => fluid.fluid_id));
  return fluids
    .filter((fluid) => !otherIds.has(fluid.fluid_id))
    .map((fluid) => ({ section, text: describeFluid(fluid) }));
}

export function diffEditions(oldRecords: EditionRecords, newRecords: EditionRecords): EditionDiff {
  const isDegreeSpecificSkipped =
    (oldRecords.degreeSpecificTimes.length === 0) !== (newRecords.degreeSpecificTimes.length === 0);
  const differences = [
    diffEditionFields(oldRecords.edition, newRecords.edition),
    listExclusiveFluids('Added fluids', newRecords.fluids, oldRecords.fluids),
    listExclusiveFluids('Removed fluids', oldRecords.fluids, newRecords.fluids),
    diffRecords(oldRecords.fluids, newRecords.fluids, FLUID_FORMAT),
    diffRecords(oldRecords.holdoverTimes, newRecords.holdoverTimes, HOLDOVER_FORMAT),
    diffRecords(oldRecords.allowanceTimes, newRecords.allowanceTimes, ALLOWANCE_FORMAT),
    diffRecords(oldRecords.visibilities, newRecords.visibilities, VISIBILITY_FORMAT),
    isDegreeSpecificSkipped
      ? []
      : diffRecords(oldRecords.degreeSpecificTimes, newRecords.degreeSpecificTimes, DEGREE_SPECIFIC_FORMAT),
  ].flat();
  const distinctDifferences = groupByColumns(differences, ['section', 'text']).map(([first]) => first);
  return { differences: distinctDifferences, isDegreeSpecificSkipped };
}

export function formatDifferences({ differences, isDegreeSpecificSkipped }: EditionDiff): string {
  const paragraphs = SECTIONS.flatMap((section) => {
    const lines = differences
      .filter((difference) => difference.section === section)
      .sort((first, second) => (second.changeMinutes ?? 0) - (first.changeMinutes ?? 0))
      .map(({ text }) => `  ${text}`);
    return lines.length > 0 ? [`${section} (${lines.length})`, ...lines].join('\n') : [];
  });
  if (isDegreeSpecificSkipped) {
    paragraphs.push(`Not compared: only one directory has ${DEGREE_SPECIFIC_FORMAT.fileName}.`);
  }
  return [...paragraphs, formatCount(differences.length, 'difference')].join('\n\n');
}
