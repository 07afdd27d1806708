import { BRAKING_ACTION_LABELS, type ConditionCode } from '../brakingAction';
import { getOppositeDesignator } from '../designator';
import { capitalizeText, expandFreeText } from '../remarks/expandFreeText';
import type {
  FieldName,
  FiconRunway,
  Layer,
  LegacyRunway,
  ReportedRunway,
  RscRunway,
  SnowtamRunway,
} from '../runwayReportTypes';

/** A runway third, or the full length. */
export interface RunwaySection {
  conditionCode: ConditionCode | null;
  /** The braking action of the code, or the friction of an old-format SNOWTAM. */
  assessment: string;
  contaminants: { name: string; details: string }[];
}

/** A runway of any format, in the words that the screen and the shared text use. */
interface RunwayReadout {
  /** Null if the thirds cannot be reversed. */
  oppositeDesignator: string | null;
  sections: RunwaySection[];
  width: { label: string; value: string } | null;
}

const THIRD_LABELS = ['First third', 'Middle third', 'Last third'];
const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

export function getSectionLabel(index: number, sectionCount: number): string {
  return (sectionCount === THIRD_LABELS.length && THIRD_LABELS[index]) || 'Full length';
}

function joinDetails(...details: (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

function isFlagged({ errors }: ReportedRunway, field: FieldName): boolean {
  return errors.some((error) => error.field === field);
}

function describeAbsence(runway: ReportedRunway, field: FieldName): string {
  return isFlagged(runway, field) ? 'unreadable' : 'not reported';
}

function describeCode(
  code: ConditionCode | null,
  isUnreadable: boolean,
): Omit<RunwaySection, 'contaminants'> {
  if (code !== null) return { conditionCode: code, assessment: BRAKING_ACTION_LABELS[code] };
  return { conditionCode: null, assessment: isUnreadable ? 'Code unreadable' : 'No code' };
}

function describeSnowtamRunway(runway: SnowtamRunway): RunwayReadout {
  const sections = runway.thirds.map(({ conditionCode, coveragePercent, depthMm, surfaceCondition }) => {
    const isContaminated = surfaceCondition !== null && surfaceCondition !== 'DRY';
    const name = capitalizeText(surfaceCondition?.toLowerCase() ?? `surface ${describeAbsence(runway, 'G')}`);
    const details = joinDetails(
      coveragePercent === null
        ? isContaminated && `coverage ${describeAbsence(runway, 'E')}`
        : `${coveragePercent}%`,
      depthMm === null
        ? isContaminated && `depth ${describeAbsence(runway, 'F')}`
        : formatMillimeters(depthMm),
    );
    return { ...describeCode(conditionCode, isFlagged(runway, 'D')), contaminants: [{ name, details }] };
  });
  return {
    sections,
    oppositeDesignator: getOppositeDesignator(runway.designator),
    width: runway.widthMeters
      ? { label: 'Width the codes apply to', value: `${runway.widthMeters} m` }
      : null,
  };
}

/** Item F reports any depth up to 3 mm as `03`. */
function formatMillimeters(depthMm: number): string {
  return depthMm === 3 ? '3 mm or less' : `${depthMm} mm`;
}

function describeLegacyRunway(runway: LegacyRunway): RunwayReadout {
  return {
    sections: runway.thirds.map(({ deposits, depthMm, friction }) => ({
      conditionCode: null,
      assessment: `Friction ${friction ?? describeAbsence(runway, 'H')}`,
      contaminants: [
        {
          name: capitalizeText(deposits?.join(' over ') ?? `deposit ${describeAbsence(runway, 'F')}`),
          details: depthMm === null ? '' : `${depthMm} mm`,
        },
      ],
    })),
    oppositeDesignator: getOppositeDesignator(runway.designator),
    width: runway.widthMeters ? { label: 'Cleared width', value: `${runway.widthMeters} m` } : null,
  };
}

function formatInches(inches: number): string {
  const fraction = EIGHTHS[(inches % 1) * 8];
  return `${fraction ? `${Math.floor(inches) || ''}${fraction}` : inches} in`;
}

function describeLayers(layers: Layer[]): RunwaySection['contaminants'] {
  if (layers.length === 0) return [{ name: 'Surface unreadable', details: '' }];
  return layers.map(({ surface, coveragePercent, isPatchy, depthInches }) => ({
    name: capitalizeText(expandFreeText(surface)),
    details: joinDetails(
      coveragePercent !== null && `${coveragePercent}%`,
      isPatchy && 'patchy',
      depthInches !== null && formatInches(depthInches),
    ),
  }));
}

function describeLayeredThirds(runway: FiconRunway | RscRunway): RunwaySection[] {
  return runway.thirds.map(({ conditionCode, layers }) => ({
    ...describeCode(conditionCode, isFlagged(runway, 'conditionCodes')),
    contaminants: describeLayers(layers),
  }));
}

function describeRscRunway(runway: RscRunway): RunwayReadout {
  const { fullLengthLayers, widthFeet } = runway;
  return {
    sections: fullLengthLayers
      ? [{ ...describeCode(null, false), contaminants: describeLayers(fullLengthLayers) }]
      : describeLayeredThirds(runway),
    oppositeDesignator: null,
    width: widthFeet ? { label: 'Cleared width', value: `${widthFeet} ft` } : null,
  };
}

export function describeRunway(runway: ReportedRunway): RunwayReadout {
  switch (runway.format) {
    case 'snowtam':
      return describeSnowtamRunway(runway);
    case 'legacySnowtam':
      return describeLegacyRunway(runway);
    case 'ficon':
      return { sections: describeLayeredThirds(runway), oppositeDesignator: null, width: null };
    case 'rsc':
      return describeRscRunway(runway);
  }
}
