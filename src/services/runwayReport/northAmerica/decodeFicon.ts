import { isValidDesignator } from '../designator';
import { collectErrors } from '../fields';
import { joinLines } from '../normalizeText';
import { parseNotamEnvelope } from '../notamEnvelope';
import { decodeRemarks } from '../remarks/decodeRemarks';
import { capitalizeText, expandFreeText } from '../remarks/expandFreeText';
import { createValidity, parseDateWithMonthName, parseFullTime } from '../reportTime';
import type { FiconReport, FiconRunway, FieldError, Message, Remark, Validity } from '../runwayReportTypes';
import { FICON_TIMES, LOCATION_PATTERN, VALIDITY_PATTERN } from './ficonBoundaries';
import { parseRunwayCondition } from './runwayCondition';

const MAX_VALIDITY_HOURS = 24;

const HEADER = new RegExp(String.raw`^(?:.*\bE\) ?)?(?:!\w+ (\d\d/\d+) )?(${LOCATION_PATTERN})?(.*)$`);
const TREATMENT = String.raw`(?:PLOWED|SWEPT|SANDED|DEICED|\d{1,3} ?FT WID)\b`;
const OTHER_CLAUSE = String.raw`(?:(?:\d )?[\d/]{1,4} ?(?:IN|FT) (?:SNOWBANKS?|BERMS?|WINDROWS?|DRIFTS?|SN PILES?)|REMAINDER|BA)\b`;
const CONDITION_END = new RegExp(String.raw` (?:${TREATMENT}|${OTHER_CLAUSE})|\.(?!\d)|$`);
const CLAUSE_START = new RegExp(` ${OTHER_CLAUSE}`, 'g');
const FIRST_TWO_THIRDS = /^[^,]*,[^,]*,(?= ?(?:\d{1,3} ?PR?CT|PATCHY|DRY|WET)\b)/;
const TRAILING_VALIDITY = new RegExp(` ${VALIDITY_PATTERN}$`);

function decodeClauses(text: string): Remark[] {
  return decodeRemarks(` ${text}`.replace(CLAUSE_START, '.$&'));
}

/** A report lapses after `MAX_VALIDITY_HOURS`, or at `statedEnd` if that is earlier. */
function getValidity(observedAt: number | null, statedEnd: number | null): Validity {
  const { expiresAt } = createValidity(observedAt, MAX_VALIDITY_HOURS);
  return {
    observedAt,
    expiresAt: expiresAt === null ? statedEnd : Math.min(expiresAt, statedEnd ?? Infinity),
  };
}

function decodeRunway(designator: string, description: string, validity: Validity): FiconRunway {
  // If a clause in the first third ended the condition, that third would describe the whole runway.
  const lastThirdStart = FIRST_TWO_THIRDS.exec(description)?.[0].length ?? 0;
  const conditionEnd = lastThirdStart + description.slice(lastThirdStart).search(CONDITION_END);
  const { codes, surface, thirds } = parseRunwayCondition(description.slice(0, conditionEnd));
  return {
    format: 'ficon',
    designator,
    ...validity,
    thirds,
    remarks: decodeClauses(description.slice(conditionEnd)),
    errors: collectErrors(designator, {
      // US designators may lack the leading zero.
      runway: { rawText: designator, isValid: isValidDesignator(designator.replace(/^\d(?!\d)/, '0$&')) },
      conditionCodes: codes,
      surface,
    }),
  };
}

/** Decodes a United States field condition NOTAM for a runway, taxiway or apron. */
export function decodeFicon({ header, body, rawText }: Message): FiconReport {
  const envelope = parseNotamEnvelope(header);
  const [, domesticSerialNumber, location, subject = ''] = HEADER.exec(joinLines(header)) ?? [];
  const designator = /^RWY ?(\S+)$/.exec(subject)?.[1];

  const text = joinLines(body.slice('FICON'.length));
  const [, timeText, unmonitoredPeriod, endAfterObservation] = FICON_TIMES.exec(text) ?? [];
  const [description = '', endWithoutObservation] = text
    .replace(FICON_TIMES, '')
    .trim()
    .split(TRAILING_VALIDITY);
  const endText = endAfterObservation ?? endWithoutObservation ?? '';
  const statedEnd = parseFullTime(endText) ?? parseDateWithMonthName(endText) ?? envelope.endsAt;
  const validity = getValidity(parseFullTime(timeText), statedEnd);
  const timeErrors: FieldError[] =
    timeText && validity.observedAt === null ? [{ field: 'observationTime', rawText: timeText }] : [];
  const runways = designator ? [decodeRunway(designator, description, validity)] : [];

  return {
    format: 'ficon',
    aerodrome: envelope.aerodrome ?? location?.trim() ?? null,
    serialNumber: envelope.serialNumber ?? domesticSerialNumber ?? null,
    replacedSerialNumber: envelope.replacedSerialNumber,
    status: /\bCANCELL?ED$/.test(text) ? 'cancellation' : envelope.status,
    ...validity,
    movementArea: designator ? null : capitalizeText(expandFreeText(subject)),
    runways,
    remarks: [
      ...(designator ? [] : decodeClauses(description.replace(CONDITION_END, '.$&'))),
      ...(unmonitoredPeriod ? decodeRemarks(`COND NOT MNT ${unmonitoredPeriod}`) : []),
    ],
    errors: [...timeErrors, ...runways.flatMap((runway) => runway.errors)],
    rawText,
  };
}
