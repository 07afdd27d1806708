import type { RunwayReport } from '../runwayReportTypes';

/** A NOTAM names the serial number that it replaces or cancels. A corrected SNOWTAM reuses it. */
function findReplacedReports(reports: RunwayReport[]): RunwayReport[] {
  const replacedKeys = new Set<string>();
  const correctedKeys = new Set<string>();
  for (const { aerodrome, serialNumber, replacedSerialNumber, status } of reports) {
    if (replacedSerialNumber) replacedKeys.add(`${aerodrome} ${replacedSerialNumber}`);
    if (serialNumber && status === 'correction') correctedKeys.add(`${aerodrome} ${serialNumber}`);
  }
  return reports.filter(({ aerodrome, serialNumber, status }) => {
    const key = `${aerodrome} ${serialNumber}`;
    return replacedKeys.has(key) || (status === 'issued' && correctedKeys.has(key));
  });
}

/** A SNOWTAM replaces all earlier ones of its aerodrome. */
function findEarlierSnowtams(reports: RunwayReport[]): RunwayReport[] {
  const snowtams = reports.filter(({ format, aerodrome }) => format === 'snowtam' && aerodrome !== null);
  const newestTimes = new Map<string | null, number>();
  for (const { aerodrome, observedAt } of snowtams) {
    newestTimes.set(aerodrome, Math.max(observedAt ?? 0, newestTimes.get(aerodrome) ?? 0));
  }
  return snowtams.filter(
    ({ aerodrome, observedAt }) => observedAt !== null && observedAt !== newestTimes.get(aerodrome),
  );
}

/** Returns those of `reports` that another one replaces, corrects or cancels. */
export function findSupersededReports(reports: RunwayReport[]): Set<RunwayReport> {
  const replacedReports = new Set(findReplacedReports(reports));
  const remainingReports = reports.filter((report) => !replacedReports.has(report));
  return new Set([...replacedReports, ...findEarlierSnowtams(remainingReports)]);
}
