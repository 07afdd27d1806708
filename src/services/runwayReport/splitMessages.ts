import { FICON_ANCHOR_PATTERN, findFiconEnd, findFiconHeader } from './northAmerica/ficonBoundaries';
import { findRscHeader, isRscContinuation, RSC_LINE_PATTERN } from './northAmerica/rscBoundaries';
import { DOMESTIC_TITLE_PATTERN, NOTAM_TITLE_PATTERN, TRANSPORT_PATTERN } from './notamEnvelope';
import { MONTH_PATTERN } from './reportTime';
import type { Message } from './runwayReportTypes';
import { RUNWAY_LINE_PATTERN } from './snowtam/runwayLine';
import { AERODROME_PATTERN, findSnowtamHeader } from './snowtam/snowtamHeader';

type Family = Message['family'];

/** Offsets into the text. An anchor is the start of a runway line, or the keyword of a FICON or RSC. */
interface MessageRange {
  family: Family;
  headerStart: number;
  bodyStart: number;
  anchorStarts: number[];
  lastAnchorEnd: number;
  /** The last word of each anchor, which in a SNOWTAM is item C. */
  designators: Set<string>;
}

const ANCHOR = new RegExp(`(${FICON_ANCHOR_PATTERN})|(${RSC_LINE_PATTERN})|${RUNWAY_LINE_PATTERN}`, 'g');

/** Bounds the backward search from an anchor, which keeps the total time linear. */
const MAX_HEADER_LENGTH = 800;

/** Each returns the suffix of `precedingText` that is the header, or null if the anchor starts no report. */
const HEADER_FINDERS: Record<Family, (precedingText: string, anchorText: string) => string | null> = {
  snowtam: findSnowtamHeader,
  ficon: findFiconHeader,
  rsc: findRscHeader,
};

/** The start of the next entry of a briefing. */
const NEXT_ENTRY = new RegExp(
  [
    String.raw`\s\+\s|\.\s-\s|\n[+*=]|\n-(?!\s?${MONTH_PATTERN}\s\d|\d)`,
    String.raw`(?:\n|\.\s)${AERODROME_PATTERN}\s-\s`,
    String.raw`\s(?:(?:METAR|SPECI|TAF)\s(?:AMD\s|COR\s)?)?[A-Z]{4}\s\d{6}Z`,
    String.raw`\sCREATED:|\sQ\)\s?[A-Z]{4}\s?/|\sA\)\s?[A-Z]{4}\sB\)|\n\(?SNOWTAM\s|\sSW[A-Z]{2}\d{4}\s`,
    String.raw`\n${NOTAM_TITLE_PATTERN}|${NOTAM_TITLE_PATTERN}[QA]\)`,
    DOMESTIC_TITLE_PATTERN,
    TRANSPORT_PATTERN,
  ].join('|'),
);

/** Captures an item letter. At the end of a line, the letter in `TWY M)` is a name instead. */
const PARENTHESIS = /\s(?:TWY|APN|APRON)\s[A-T]\)(?=\n(?!\d|NIL))|(?:^|[\s.])([A-T])\)|[()]/g;

function getFamily([, ficonKeyword, rscKeyword]: RegExpMatchArray): Family {
  if (ficonKeyword) return 'ficon';
  return rscKeyword ? 'rsc' : 'snowtam';
}

/** Returns the offset after the first `)` that closes neither an item letter nor a `(` in `text`. */
function findClosingParenthesis(text: string): number {
  let depth = 0;
  for (const match of text.matchAll(PARENTHESIS)) {
    const [token, itemLetter] = match;
    if (token === '(') depth++;
    else if (depth > 0) depth--;
    else if (!itemLetter) return match.index + token.length;
  }
  return text.length;
}

/** Returns how many characters of `text`, which follows an anchor, belong to the anchor's message. */
function findMessageEnd(family: Family, text: string): number {
  const nextEntry = NEXT_ENTRY.exec(text);
  const entryText = nextEntry
    ? text.slice(0, nextEntry.index + (nextEntry[0].startsWith('.') ? 1 : 0))
    : text;
  const end = findClosingParenthesis(entryText);
  return family === 'ficon' ? Math.min(end, findFiconEnd(entryText)) : end;
}

/** Tells whether a headerless runway line continues the message whose last anchor precedes `gap`. */
function isContinuation(family: Family, gap: string): boolean {
  if (family === 'rsc') return isRscContinuation(gap);
  return findMessageEnd(family, gap) === gap.length;
}

/** Tells whether `header` is empty, or only repeats the aerodrome of the SNOWTAM at `range`. */
function isRedundantHeader(
  header: string | null,
  designator: string,
  range: MessageRange,
  text: string,
): boolean {
  if (header === null || !/^[A-Z]{4}\s$/.test(header)) return header === '';
  const currentHeader = text.slice(range.headerStart, range.bodyStart);
  // Without parentheses, a second line for the same runway starts another SNOWTAM.
  const mayContinue = currentHeader.includes('(SNOWTAM') || !range.designators.has(designator);
  return mayContinue && currentHeader.includes(header.trim());
}

function findMessageRanges(text: string): MessageRange[] {
  const ranges: MessageRange[] = [];
  let previousAnchorEnd = 0;
  for (const anchor of text.matchAll(ANCHOR)) {
    const family = getFamily(anchor);
    const gap = text.slice(previousAnchorEnd, anchor.index);
    const header = HEADER_FINDERS[family](gap.slice(-MAX_HEADER_LENGTH), anchor[0]);
    const currentRange = ranges[ranges.length - 1];
    const isAdjacent = currentRange?.family === family && currentRange.lastAnchorEnd === previousAnchorEnd;
    const lastAnchorEnd = anchor.index + anchor[0].length;
    const designator = anchor[0].split(/\s/).pop() ?? '';

    if (
      isAdjacent &&
      isRedundantHeader(header, designator, currentRange, text) &&
      isContinuation(family, gap)
    ) {
      currentRange.anchorStarts.push(anchor.index);
      currentRange.lastAnchorEnd = lastAnchorEnd;
      currentRange.designators.add(designator);
    } else if (header !== null) {
      ranges.push({
        family,
        headerStart: anchor.index - header.length,
        bodyStart: anchor.index,
        anchorStarts: [anchor.index],
        lastAnchorEnd,
        designators: new Set([designator]),
      });
    }
    previousAnchorEnd = lastAnchorEnd;
  }
  return ranges;
}

/** Partitions normalised `text` into reports and the passages between them. */
export function splitMessages(text: string): { messages: Message[]; otherText: string[] } {
  const ranges = findMessageRanges(text);
  const passages = [text.slice(0, ranges[0]?.headerStart)];
  const messages = ranges.map(({ family, headerStart, bodyStart, anchorStarts, lastAnchorEnd }, index) => {
    const nextStart = ranges[index + 1]?.headerStart;
    const end = lastAnchorEnd + findMessageEnd(family, text.slice(lastAnchorEnd, nextStart));
    passages.push(text.slice(end, nextStart));
    const body = text.slice(bodyStart, end).trim();
    const hasClosingParenthesis =
      body.endsWith(')') && body.lastIndexOf('(') <= body.lastIndexOf(')', body.length - 2);
    return {
      family,
      header: text.slice(headerStart, bodyStart),
      body: hasClosingParenthesis ? body.slice(0, -1).trim() : body,
      lineStarts: anchorStarts.map((anchorStart) => anchorStart - bodyStart),
      rawText: text.slice(headerStart, end).trim(),
    };
  });
  return {
    messages,
    otherText: passages.map((passage) => passage.trim()).filter((passage) => /[^\s().="]/.test(passage)),
  };
}
