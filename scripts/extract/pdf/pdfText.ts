import type { TextItem } from 'pdfjs-dist/types/src/display/api';

/** A paragraph or table cell. Positions are in points. */
export interface PdfText {
  text: string;
  /** The footnote marks, which `text` omits. */
  marks: number[];
  left: number;
  centerX: number;
  centerY: number;
}

export interface PdfPage {
  /** The position in the file, from 1. */
  pageNumber: number;
  /** The text outside the structure tree: the page header and footer. */
  untaggedText: string;
  paragraphs: PdfText[];
  /** The table rows. Empty and merged cells are omitted, so a cell's column follows from its position only. */
  rows: PdfText[][];
}

/** A footnote mark has about two thirds of the text's height; the smallest other text has seven ninths. */
const MAX_MARK_HEIGHT_RATIO = 0.76;

/** Returns null when `items` contain only white space. */
export function joinTextItems(items: TextItem[]): PdfText | null {
  const visibleItems = items.filter((item) => item.str.trim() !== '');
  if (visibleItems.length === 0) return null;

  const maxMarkHeight = Math.max(...visibleItems.map((item) => item.height)) * MAX_MARK_HEIGHT_RATIO;
  let text = '';
  let markText = '';
  for (const item of items) {
    const isMark = item.height <= maxMarkHeight && /^[\d,][\d, ]*$/.test(item.str);
    text += (isMark ? '' : item.str) + (item.hasEOL ? '\n' : '');
    markText += isMark ? item.str : ' ';
  }

  const left = Math.min(...visibleItems.map((item) => item.transform[4]));
  const right = Math.max(...visibleItems.map((item) => item.transform[4] + item.width));
  const baselines = visibleItems.map((item) => item.transform[5]);
  return {
    text: text
      .replace(/(?<=\w-)\n/g, '')
      .replace(/\s+/g, ' ')
      .trim(),
    marks: [...new Set(markText.match(/\d+/g)?.map(Number))],
    left,
    centerX: (left + right) / 2,
    centerY: (Math.min(...baselines) + Math.max(...baselines)) / 2,
  };
}
