import type { GuidelineNote } from '../holdover/notes/guidelineNote';

export interface ArticleParagraph extends GuidelineNote {
  /** A heading of this paragraph alone, such as an intensity or a METAR code. */
  label?: string;
}

export interface ArticleSection {
  title: string;
  paragraphs: ArticleParagraph[];
}

/** A weather definition or a term. */
export interface Article {
  /** Unique across weather definitions and terms. */
  id: string;
  title: string;
  summary: string;
  paragraphs: ArticleParagraph[];
  metarCodes?: string[];
  sections?: ArticleSection[];
  cautions?: GuidelineNote[];
}

export interface ArticleGroup {
  title: string;
  articles: Article[];
}

export function labelParagraphs(citation: string, textsByLabel: Record<string, string>): ArticleParagraph[] {
  return Object.entries(textsByLabel).map(([label, text]) => ({ label, text, citation }));
}
