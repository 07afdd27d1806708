import { HOUR_MS } from '../../clock/Clock';
import { checkDesignator, collectErrors } from '../fields';
import { joinLines } from '../normalizeText';
import { parseNotamEnvelope } from '../notamEnvelope';
import { decodeRemarks } from '../remarks/decodeRemarks';
import { attachNotices } from '../remarks/runwayNotices';
import { getMonthDigits, getNewestValidity, parseYearlessTime } from '../reportTime';
import type { Message, RscReport, RscRunway, Validity } from '../runwayReportTypes';
import { extractCrfi } from './crfi';
import { parseRunwayCondition } from './runwayCondition';
import { RSC_ADDITIONAL_INFORMATION, RSC_LINE_PATTERN, RSC_LOCATION_PATTERN } from './rscBoundaries';

const TRAILING_LOCATION = new RegExp(String.raw`${RSC_LOCATION_PATTERN}\s$`);
const LINE_START = new RegExp(RSC_LINE_PATTERN);
const VALIDITY = /\bVALID (\w{3} \d\w? \w{1,5}) ?- ?(\w{3} \d\w? \w{1,5})/;
const CLEARED_WIDTH = /\. (\d{2,3}) ?FT WIDTH(?=\.)/;
const HALF_YEAR_MS = 182 * 24 * HOUR_MS;

/** Parses `FEB 07 1327`. */
function parseNamedTime(text: string, referenceTime: number): number | null {
  const [monthName = '', day = '', time = ''] = text.split(' ');
  return parseYearlessTime(getMonthDigits(monthName) + day.padStart(2, '0') + time, referenceTime);
}

function parseValidity(line: string, referenceTime: number): Validity {
  const [, startText = '', endText = ''] = VALIDITY.exec(line) ?? [];
  const observedAt = parseNamedTime(startText, referenceTime);
  if (observedAt === null) return { observedAt, expiresAt: null };
  const endTime = parseNamedTime(endText, observedAt + HALF_YEAR_MS);
  return { observedAt, expiresAt: endTime !== null && endTime >= observedAt ? endTime : null };
}

function decodeRunway(line: string, referenceTime: number): RscRunway {
  const conditionEnd = line.search(/\.(?!\d)| VALID |$/);
  const [designator = '', ...conditionWords] = line.slice(0, conditionEnd).trim().split(' ');
  const { codes, surface, isUniform, thirds } = parseRunwayCondition(conditionWords.join(' '));
  const isFullLength = codes === null && isUniform;
  const sentences = line.slice(conditionEnd);
  const validity = parseValidity(sentences, referenceTime);
  const width = CLEARED_WIDTH.exec(sentences)?.[1];

  return {
    format: 'rsc',
    designator,
    ...validity,
    thirds: isFullLength ? [] : thirds,
    fullLengthLayers: isFullLength ? (thirds[0]?.layers ?? []) : null,
    widthFeet: width ? Number(width) : null,
    remarks: decodeRemarks(sentences.replace(CLEARED_WIDTH, '').replace(VALIDITY, '')),
    errors: collectErrors(designator, {
      runway: checkDesignator(designator),
      conditionCodes: codes,
      surface,
      validity: { rawText: /\bVALID [^.]*/.exec(sentences)?.[0] ?? '', isValid: validity.expiresAt !== null },
    }),
  };
}

/** Decodes a Canadian runway surface condition NOTAM. Each direction has its own line, already reversed. */
export function decodeRsc({ header, body, rawText }: Message, now: number): RscReport {
  const { aerodrome, serialNumber, replacedSerialNumber, status, startsAt } = parseNotamEnvelope(header);
  const text = joinLines(body);
  const sectionStart = RSC_ADDITIONAL_INFORMATION.exec(text);
  const lines = text.slice(0, sectionStart?.index).split(LINE_START).slice(1);
  const runways = lines
    .filter((line, index) => !lines[index + 1]?.startsWith(line)) // Issued reports may repeat the start of a line.
    .map((line) => decodeRunway(line, startsAt ?? now));
  const additionalText = sectionStart ? text.slice(sectionStart.index + sectionStart[0].length) : '';
  const crfi = extractCrfi(additionalText, new Set(runways.map(({ designator }) => designator)));
  const runwaysWithCrfi = runways.map((runway) => ({
    ...runway,
    remarks: runway.remarks.concat(crfi.remarksByDesignator.get(runway.designator) ?? []),
  }));

  return {
    format: 'rsc',
    aerodrome: TRAILING_LOCATION.exec(header)?.[0].trim() ?? aerodrome,
    serialNumber,
    replacedSerialNumber,
    status,
    ...getNewestValidity(runways),
    ...attachNotices(runwaysWithCrfi, decodeRemarks(crfi.remainingText)),
    errors: [...runways.flatMap((runway) => runway.errors), ...crfi.errors],
    rawText,
  };
}
