import type { LicenceNotice } from '../../src/services/licences/LicenceNotice';

export interface LicensedWork {
  name: string;
  licence: string;
  text: string;
}

interface LicenceCatalogue {
  notices: LicenceNotice[];
  paragraphs: string[];
}

/** Removes line wrapping and horizontal rules, so that differently wrapped copies of a paragraph are equal. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[ \t]*[-=*]{3,}[ \t\r]*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

/** Lists each name once, and stores each distinct paragraph once. */
export function buildLicenceCatalogue(works: LicensedWork[]): LicenceCatalogue {
  const indexesByParagraph = new Map<string, number>();
  const noticesByName = new Map<string, LicenceNotice>();
  for (const { name, licence, text } of works) {
    if (noticesByName.has(name)) continue;
    const paragraphIndexes = splitParagraphs(text).map((paragraph) => {
      const index = indexesByParagraph.get(paragraph) ?? indexesByParagraph.size;
      indexesByParagraph.set(paragraph, index);
      return index;
    });
    noticesByName.set(name, { name, licence, paragraphIndexes });
  }
  return { notices: [...noticesByName.values()], paragraphs: [...indexesByParagraph.keys()] };
}

/** Returns JSON with one notice or paragraph per line. */
export function formatLicenceCatalogue({ notices, paragraphs }: LicenceCatalogue): string {
  const formatArray = (items: unknown[]): string =>
    `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
  return `{\n"notices":${formatArray(notices)},\n"paragraphs":${formatArray(paragraphs)}\n}\n`;
}
