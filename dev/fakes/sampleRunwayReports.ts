import { MINUTE_MS } from '../../src/services/clock/Clock';
import { decodeRunwayReports } from '../../src/services/runwayReport/decodeRunwayReports';
import { SAVED_DECODES, type SavedDecode } from '../../src/services/runwayReport/history/savedDecode';
import { summarizeReports } from '../../src/services/runwayReport/history/summarizeReports';
import { SAMPLE_NOW_MS } from './sampleRecords';

/** Invented messages, dated relative to `SAMPLE_NOW_MS`. */
export const SAMPLE_REPORTS = {
  oneRunway: `SWEN0149 ENGM 01090438
(SNOWTAM 0149
ENGM
01090438 01L 5/3/2 100/100/50 NR/06/12 WET/WET SNOW/SLUSH 35

RWY 01L CHEMICALLY TREATED. TWY B POOR.)`,

  twoRunways: `(SNOWTAM 0212
EFHK
01090450 04L 5/5/3 25/50/100 NR/03/08 FROST/WET SNOW/DRY SNOW
01090320 15 2/1/0 75/100/50 05/NR/NR STANDING WATER/ICE/WET ICE

RWY 04L SNOW BANK LR22 FM CL. DRIFTING SNOW. ALL APRONS POOR.)`,

  restricted: `SNOWTAM 0087
ESSA
01090501 01L 3/2/3 100/100/100 04/04/04 DRY SNOW ON TOP OF COMPACTED SNOW/WET SNOW/DRY SNOW
01090501 08 0/0/0 NR/NR/NR NR/NR/NR NR/NR/NR
RWY 01L REDUCED TO 2600. REMARK/ RWY 01L SECOND PART RWYCC DOWNGRADED / RWY 08 NOT IN USE.`,

  malformedCodes: `SNOWTAM 0031
EKCH
01090445 04R 5/3 100/100/75 NR/06/04 WET/WET SNOW/SLUSH`,

  expired: `SNOWTAM 0305
BIKF
01081940 10 4/4/4 100/100/100 NR/NR/NR COMPACTED SNOW/COMPACTED SNOW/COMPACTED SNOW
RWY 10 LOOSE SAND.`,

  ficon: `!BTV 01/044 BTV RWY 33 FICON 5/3/3 100 PCT WET, 60 PCT 1/4IN DRY SN AND 30 PCT COMPACTED SN,
90 PCT 1/2IN DRY SN PLOWED AND SWEPT 100FT WID 18IN SNOWBANKS OBS AT 2701090410. 2701090410-2701100410`,

  taxiwayFicon: `!BTV 01/045 BTV TWY C BTN TWY A AND RWY 15/33 FICON PATCHY ICE SANDED BA POOR OBS AT 2701090415.
2701090415-2701100415`,

  cancellation: `A0046/27 NOTAMC A0041/27
A) KBTV B) 2701090420
E) RWY 15 FICON 3/3/3 100 PCT 1/4IN DRY SN OBS AT 27010
CANCELED`,

  rsc: `A0102/27 NOTAMN
A) CYOW B) 2701090405 C) 2701091205
E) RSC 07 5/3/3 40 PCT FROST, 100 PCT 1/4IN DRY SNOW, 80 PCT COMPACTED SNOW. 160FT WIDTH. VALID JAN 09 0400 - JAN 09 1200.
RSC 04/22 90 PCT 1IN DRY SNOW. VALID JAN 09 0400 - JAN 09 1200.
ADDN NON-GRF/TALPA INFO:
CRFI 07 -9C .38/.31/.29 OBS AT 2701090355.
RMK: TWY ECHO, 202701090350, ICE.`,

  oldFormat: `(SNOWTAM 0007 A) LOWI B) 01090400 C) 08 E) 40 F) 5/47/2 G) 04/10/XX H) 3/2/5 N) 4
T) RWY CONTAMINATION 50 PER CENT.)`,
};

/** Returns the `records` of a history that lists `rawTexts` in order. */
export function createHistoryRecords(rawTexts: string[]): Record<string, SavedDecode> {
  const entries = rawTexts.map((rawText, index) => {
    const id = `sample-${index}`;
    const { reports } = decodeRunwayReports(rawText, new Date(SAMPLE_NOW_MS));
    const savedAt = SAMPLE_NOW_MS - (index + 1) * MINUTE_MS;
    return [SAVED_DECODES.keyPrefix + id, { id, rawText, savedAt, summary: summarizeReports(reports) }];
  });
  return Object.fromEntries(entries);
}
