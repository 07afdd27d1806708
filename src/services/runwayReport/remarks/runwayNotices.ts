import { getLowerDesignator } from '../designator';
import type { Remark, RemarkKind } from '../runwayReportTypes';

const NOTICE_KINDS: RemarkKind[] = ['closed', 'shortened', 'downgraded', 'upgraded'];

/** Bounds the copies made for repeated runway lines. Further notices stay among the report's remarks. */
const MAX_NOTICES_PER_RUNWAY = 12;

/** A notice is a remark that changes how the runway or its codes may be used. */
export function isNotice({ kind }: Remark): boolean {
  return NOTICE_KINDS.includes(kind);
}

function getNamedRunways({ rawText }: Remark): string[] {
  const subject = /^(?:RWYS?|RUNWAY) ?\d\d[LCR]?(?:(?:\/|-|, | AND )(?:RWY )?\d\d[LCR]?\b){0,7}/.exec(
    rawText,
  );
  return [...new Set(subject?.[0].match(/\d\d[LCR]?/g)?.map(getLowerDesignator))];
}

/** Moves each notice in `remarks` to the runways that it names, in either direction. */
export function attachNotices<Runway extends { designator: string; remarks: Remark[] }>(
  runways: Runway[],
  remarks: Remark[],
): { runways: Runway[]; remarks: Remark[] } {
  const noticesByRunway = new Map<string, Remark[]>(
    runways.map(({ designator }) => [getLowerDesignator(designator), []]),
  );
  const otherRemarks: Remark[] = [];
  for (const remark of remarks) {
    const namedRunways = isNotice(remark) ? getNamedRunways(remark) : [];
    const isGrading = remark.kind === 'downgraded' || remark.kind === 'upgraded';
    const impliesOnlyRunway = isGrading && namedRunways.length === 0 && noticesByRunway.size === 1;
    const noticeLists = (impliesOnlyRunway ? [...noticesByRunway.keys()] : namedRunways)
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
