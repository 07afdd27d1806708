import { getLowerDesignator } from '../designator';
import type { Remark, RemarkKind } from '../runwayReportTypes';

const NOTICE_KINDS: RemarkKind[] = ['closed', 'shortened', 'downgraded', 'upgraded'];

export const ALL_RUNWAYS_PATTERN = '(?:AD|AERODROME|AIRPORT|ALL (?:RWY|RUNWAY)S?)';
const ALL_RUNWAYS = new RegExp(`^${ALL_RUNWAYS_PATTERN} `);
const NAMED_RUNWAYS = /^(?:RWYS?|RUNWAY) ?\d\d[LCR]?(?:(?:\/|-|, | AND )(?:RWY )?\d\d[LCR]?\b){0,7}/;

/** These bound the copies made for repetitive text. Further notices stay among the report's remarks. */
const MAX_NOTICES_PER_RUNWAY = 12;
const MAX_RUNWAYS_PER_NOTICE = 8;

/** A notice is a remark that changes how the runway or its codes may be used. */
export function isNotice({ kind }: Remark): boolean {
  return NOTICE_KINDS.includes(kind);
}

/** Returns the lower designators of the runways that a notice applies to; none if that is uncertain. */
function listAffectedRunways({ kind, rawText }: Remark, reportedRunways: string[]): string[] {
  if (ALL_RUNWAYS.test(rawText))
    return reportedRunways.length <= MAX_RUNWAYS_PER_NOTICE ? reportedRunways : [];

  const subject = NAMED_RUNWAYS.exec(rawText)?.[0] ?? '';
  const isGrading = kind === 'downgraded' || kind === 'upgraded';
  if (isGrading && /\b(?:RWY|RUNWAY) \d/.test(rawText.slice(subject.length))) return [];
  if (subject !== '') return [...new Set(subject.match(/\d\d[LCR]?/g)?.map(getLowerDesignator))];
  return reportedRunways.length === 1 && (isGrading || /^(?:RWY|RUNWAY) /.test(rawText))
    ? reportedRunways
    : [];
}

/** Moves each notice in `remarks` to the runways that it applies to, in either direction. */
export function attachNotices<Runway extends { designator: string; remarks: Remark[] }>(
  runways: Runway[],
  remarks: Remark[],
): { runways: Runway[]; remarks: Remark[] } {
  if (!remarks.some(isNotice)) return { runways, remarks };

  const noticesByRunway = new Map<string, Remark[]>(
    runways.map(({ designator }) => [getLowerDesignator(designator), []]),
  );
  const reportedRunways = [...noticesByRunway.keys()];
  const otherRemarks: Remark[] = [];
  for (const remark of remarks) {
    const noticeLists = (isNotice(remark) ? listAffectedRunways(remark, reportedRunways) : [])
      .map((designator) => noticesByRunway.get(designator))
      .filter((notices) => notices !== undefined && notices.length < MAX_NOTICES_PER_RUNWAY);
    for (const notices of noticeLists) notices?.push(remark);
    if (noticeLists.length === 0) otherRemarks.push(remark);
  }
  return {
    runways: runways.map((runway) => ({
      ...runway,
      remarks: runway.remarks.concat(noticesByRunway.get(getLowerDesignator(runway.designator)) ?? []),
    })),
    remarks: otherRemarks,
  };
}
