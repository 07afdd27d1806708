import { createHash } from 'node:crypto';
import type { Restriction } from '../../src/services/dataset/vocabulary';
import { groupByColumns } from '../dataset/groupBy';
import type { PdfPage, PdfText } from './pdf/pdfText';
import { throwInTable, type PrintedTable } from './printedTable';
import { REVIEWED_NOTES } from './reviewedNotes';

interface PrintedNote {
  page: PdfPage;
  text: string;
  digest: string;
}

/** The limits that footnotes put on a time. */
interface FootnoteLimits {
  restrictions: Restriction[];
  minRotationSpeedsKt: number[];
}

const FOOTNOTE_NUMBER_PATTERN = /^\d+ /;
const HEADING_PATTERN = /^(NOTES|CAUTIONS)$/;
const ROTATION_SPEED_PATTERN = /rotation speeds (?:of|less than) (\d+) knots/;
const ROTATION_SPEED_NOTE_PATTERN =
  /^No allowance times exist for \S+ fluids when used on aircraft with rotation speeds less than \d+ knots\.$/;

const RESTRICTIONS_BY_NOTE = new Map<string, Restriction>([
  ['No holdover time guidelines exist for this condition for 0 °C (32 °F) and below.', 'aboveZeroOnly'],
  ['No holdover time guidelines exist for this condition below -10 °C (14 °F).', 'notBelowMinus10'],
]);

/** Ignores what varies between printings of one note: references, the fluid type, letter case and punctuation. */
function getNoteDigest(text: string): string {
  const wording = text
    .toLowerCase()
    .replace(/\b(tables?|pages?) (adj-|a-)?\d+( and \d+)?/g, '')
    .replace(/\btype [iv]+( [ep]g)?\b|\badjusted\b/g, '')
    .replace(/[^a-z0-9-]/g, '');
  return createHash('sha256').update(wording).digest('hex').slice(0, 8);
}

/** On a page without table rows, the title runs up to the first heading. */
function getNoteTexts({ paragraphs, rows }: PdfPage): string[] {
  const texts = paragraphs.map(({ text }) => text);
  const headingIndex = texts.findIndex((text) => HEADING_PATTERN.test(text));
  return texts
    .slice(rows.length === 0 && headingIndex > 0 ? headingIndex : 1)
    .filter((text) => !HEADING_PATTERN.test(text))
    .map((text) => text.replace(FOOTNOTE_NUMBER_PATTERN, ''));
}

/** Returns the first printing of each note that is neither a known limit nor in `REVIEWED_NOTES`. */
export function findUnknownNotes(pages: PdfPage[]): PrintedNote[] {
  const reviewedDigests = new Set(Object.values(REVIEWED_NOTES).flat());
  const unknownNotes = pages
    .flatMap((page) => getNoteTexts(page).map((text) => ({ page, text, digest: getNoteDigest(text) })))
    .filter(({ text }) => !RESTRICTIONS_BY_NOTE.has(text) && !ROTATION_SPEED_NOTE_PATTERN.test(text))
    .filter(({ digest }) => !reviewedDigests.has(digest));
  return groupByColumns(unknownNotes, ['digest']).map(([first]) => first);
}

export function getFootnotes({ paragraphs }: PdfPage): string[] {
  return paragraphs
    .filter(({ text }) => FOOTNOTE_NUMBER_PATTERN.test(text))
    .map(({ text }) => text.replace(FOOTNOTE_NUMBER_PATTERN, ''));
}

/** A mark refers to a footnote by position, because Table Adj-1 has the marks 1 to 5 and the notes 5 to 9. */
export function getFootnoteLimits(table: PrintedTable, cells: PdfText[]): FootnoteLimits {
  const footnotes = [table.title, ...cells].flatMap(({ text, marks }) =>
    marks.map(
      (mark) => table.footnotes[mark - 1] ?? throwInTable(table, `no footnote for mark ${mark}`, text),
    ),
  );
  return {
    restrictions: [...new Set(footnotes)].flatMap((footnote) => RESTRICTIONS_BY_NOTE.get(footnote) ?? []),
    minRotationSpeedsKt: footnotes
      .flatMap((footnote) => ROTATION_SPEED_PATTERN.exec(footnote)?.[1] ?? [])
      .map(Number),
  };
}
