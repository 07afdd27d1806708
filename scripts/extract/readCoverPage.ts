import moment from 'moment';
import type { Edition } from '../../src/services/dataset/datasetFile';
import type { PdfPage } from './pdf/pdfText';
import { throwAtLocation } from './printedTable';

const LOCATION = 'Page 1';
const SOURCE_URL =
  'https://www.faa.gov/other_visit/aviation_industry/airline_operators/airline_safety/deicing';
const TITLE_PATTERN = /^FAA HOLDOVER TIME GUIDELINES WINTER (\d{4})-(\d{4})/;
const ISSUE_PATTERN = /(?:ORIGINAL ISSUE|REVISION ([\d.]+)): ([A-Z]+ \d+, \d{4})/gi;
const QUOTED_TEXT_LENGTH = 120;

/** If the cover names several issues, the latest one is the edition. */
export function readCoverPage(page: PdfPage | undefined): Edition {
  const text = page?.paragraphs.map((paragraph) => paragraph.text).join(' ') ?? '';
  const quotedText = text.slice(0, QUOTED_TEXT_LENGTH);
  const [, startYear, endYear] =
    TITLE_PATTERN.exec(text) ??
    throwAtLocation(LOCATION, 'not the tagged PDF of the FAA Holdover Time Guidelines', quotedText);

  const issues = [...text.matchAll(ISSUE_PATTERN)].map(([issueText, revision, dateText]) => {
    const date = moment.utc(dateText, 'MMMM D, YYYY');
    if (!date.isValid()) throwAtLocation(LOCATION, 'unknown issue date', issueText);
    return {
      version: revision ? `Revision ${revision}` : 'Original Issue',
      publishedAt: date.format('YYYY-MM-DD'),
    };
  });
  const [latestIssue] = issues.sort((first, second) => second.publishedAt.localeCompare(first.publishedAt));
  if (!latestIssue || text.replace(ISSUE_PATTERN, '').includes('REVISION'))
    throwAtLocation(LOCATION, 'unknown issue', quotedText);

  return {
    publisher: 'FAA',
    season: `${startYear}-${endYear}`,
    ...latestIssue,
    validUntil: `${endYear}-07-31`,
    sourceUrl: SOURCE_URL,
  };
}
