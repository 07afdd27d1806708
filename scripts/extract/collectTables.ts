import { normalizeTableNumber } from '../dataset/edition/editionFormat';
import { throwIfProblems } from '../dataset/throwIfProblems';
import { findUnknownNotes, getFootnotes } from './footnotes';
import type { PdfPage, PdfText } from './pdf/pdfText';
import { throwAtLocation, type PrintedTable, type TableKind } from './printedTable';

interface TitledPage {
  page: PdfPage;
  tableNumber: string;
  isAdjusted: boolean;
  title: PdfText;
}

const TITLE_PATTERN = /^TABLE (\S+?)(?: \(CONT.D\))?: ?(ADJUSTED )?(.*)$/;
const FLUID_NOTES_TITLE_PATTERN = /^CAUTIONS AND NOTES FOR TABLES /;
const CHANGE_RECORD_TITLE = 'CHANGE CONTROL RECORDS';

const KINDS_BY_TITLE: [RegExp, TableKind | 'unused'][] = [
  [/^ACTIVE FROST HOLDOVER TIMES FOR /, 'frost'],
  [/^(GENERIC |TYPE [IV]+ )?HOLDOVER TIMES FOR /, 'holdover'],
  [/^ALLOWANCE TIMES FOR /, 'allowance'],
  [/^VALIDATION STATUS OF FLUIDS FOR USE WITH ALLOWANCE TIMES$/, 'validationStatus'],
  [/^SNOWFALL INTENSITIES AS A FUNCTION OF PREVAILING VISIBILITY$/, 'visibility'],
  [/^TYPE [IV]+ FLUIDS TESTED FOR /, 'fluids'],
  [/^VISCOSITY MEASUREMENT METHODS /, 'unused'],
  [/^GUIDELINES FOR THE APPLICATION OF /, 'unused'],
  [/ MANUFACTURERS CONTACT INFORMATION$/, 'unused'],
];

function findPageLabel(page: PdfPage): string | undefined {
  return /\bPage ((?:[A-Z]-)?\d+)/.exec(page.untaggedText)?.[1];
}

function formatLocation(page: PdfPage): string {
  const label = findPageLabel(page) ?? String(page.pageNumber);
  return label === String(page.pageNumber) ? `Page ${label}` : `Page ${label} (PDF page ${page.pageNumber})`;
}

function findTitle(page: PdfPage): TitledPage | null {
  const [firstParagraph] = page.paragraphs;
  const [, tableNumber, adjusted, text = ''] = TITLE_PATTERN.exec(firstParagraph?.text ?? '') ?? [];
  if (firstParagraph && tableNumber) {
    return {
      page,
      tableNumber: normalizeTableNumber(tableNumber),
      isAdjusted: Boolean(adjusted),
      title: { ...firstParagraph, text },
    };
  }
  if (page.rows.length > 0 && firstParagraph?.text !== CHANGE_RECORD_TITLE) {
    throwAtLocation(formatLocation(page), 'unknown table', (firstParagraph ?? page.rows[0]?.[0])?.text ?? '');
  }
  const untaggedTitle = /TABLE \S+:.{0,80}/.exec(page.untaggedText);
  if (untaggedTitle) throwAtLocation(formatLocation(page), 'table without structure tags', untaggedTitle[0]);
  return null;
}

function getTableKind({ page, title }: TitledPage): TableKind | 'unused' {
  const entry = KINDS_BY_TITLE.find(([pattern]) => pattern.test(title.text));
  return entry?.[1] ?? throwAtLocation(formatLocation(page), 'unknown table', title.text);
}

/** Finds the tables by their titles. Throws at an unknown table or note. */
export function collectTables(pages: PdfPage[]): PrintedTable[] {
  const titledPages = pages.flatMap((page) => findTitle(page) ?? []);
  const fluidNotePages = pages.filter((page) =>
    FLUID_NOTES_TITLE_PATTERN.test(page.paragraphs[0]?.text ?? ''),
  );
  const tables: PrintedTable[] = [];
  const usedNotePages = new Set<PdfPage>();

  for (const titledPage of titledPages) {
    const { page, tableNumber, title } = titledPage;
    const location = formatLocation(page);
    const tablePages = titledPages
      .filter((other) => other.tableNumber === tableNumber)
      .map((other) => other.page);
    if (tablePages.every(({ rows }) => rows.length === 0))
      throwAtLocation(location, 'table without cells', title.text);
    if (page.rows.length === 0) continue;

    const kind = getTableKind(titledPage);
    if (kind === 'unused') continue;
    const pageLabel =
      findPageLabel(page) ?? throwAtLocation(location, 'no page number in the footer', page.untaggedText);
    const notePages = kind === 'fluids' ? [...tablePages, ...fluidNotePages] : tablePages;
    notePages.forEach((notePage) => usedNotePages.add(notePage));
    tables.push({
      kind,
      source: { table: tableNumber, page: pageLabel, location },
      title,
      flaps: titledPage.isAdjusted ? 'extended' : 'retracted',
      rows: page.rows,
      footnotes: notePages.flatMap(getFootnotes),
    });
  }

  throwIfProblems(
    findUnknownNotes([...usedNotePages]).map(
      ({ page, digest, text }) => `${formatLocation(page)}: unknown footnote, digest ${digest}: "${text}"`,
    ),
  );
  return tables;
}
