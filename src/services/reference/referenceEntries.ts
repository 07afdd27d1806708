import { FLAP_LABELS } from '../aircraft/aircraft';
import type { Fluid } from '../dataset/datasetFile';
import { formatTemperatureBand } from '../holdover/temperature';
import {
  APPLICATION_METHOD_LABELS,
  formatFluidTypes,
  type ApplicationGuideline,
} from './application/applicationGuidelines';
import type { Article, ArticleGroup } from './article';
import type { TableSummary } from './tables/tableCatalogue';

export type ArticleKind = 'weather' | 'term';

/** The lists that the index opens. */
export type SectionId = 'fluids' | 'weather' | 'terms' | 'application' | 'tables';

/** Identifies the content of a detail view. */
export interface DetailTarget {
  kind: ArticleKind | 'fluid' | 'application' | 'table' | 'runwayMatrix';
  id: string;
}

interface EntryLabels {
  title: string;
  subtitle: string;
  /** The heading above this row and its neighbours. */
  group: string;
}

export type DetailEntry = DetailTarget & EntryLabels;

/** One row of the index, of a list or of the search results. */
export type ReferenceEntry =
  | DetailEntry
  | ({ kind: 'section'; id: SectionId } & EntryLabels)
  | ({ kind: 'snowIntensity'; id: string } & EntryLabels);

export const SNOW_INTENSITY_ENTRY: ReferenceEntry = {
  kind: 'snowIntensity',
  id: 'snowIntensity',
  title: 'Snow intensity',
  subtitle: 'From the visibility, by day or night',
  group: 'Decoding',
};

export const RUNWAY_MATRIX_ENTRY: DetailEntry = {
  kind: 'runwayMatrix',
  id: 'runwayMatrix',
  title: 'Runway condition codes',
  subtitle: 'The assessment matrix (RCAM)',
  group: 'Decoding',
};

export function getEntryKey({ kind, id }: Pick<ReferenceEntry, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

export function findEntry(entries: DetailEntry[], target: DetailTarget | null): DetailEntry | undefined {
  return entries.find(({ kind, id }) => kind === target?.kind && id === target.id);
}

export function createArticleEntry(kind: ArticleKind, article: Article, group: string): DetailEntry {
  return { kind, id: article.id, title: article.title, subtitle: article.summary, group };
}

export function createArticleEntries(kind: ArticleKind, groups: ArticleGroup[]): DetailEntry[] {
  return groups.flatMap(({ title, articles }) =>
    articles.map((article) => createArticleEntry(kind, article, title)),
  );
}

export function createFluidEntry({ id, name, type, manufacturer }: Fluid): DetailEntry {
  return {
    kind: 'fluid',
    id,
    title: name,
    subtitle: `Type ${type} · ${manufacturer}`,
    group: `Type ${type}`,
  };
}

export function createApplicationEntry(guideline: ApplicationGuideline): DetailEntry {
  const fluidTypes = formatFluidTypes(guideline);
  return {
    kind: 'application',
    id: guideline.id,
    title: `${APPLICATION_METHOD_LABELS[guideline.method]}, ${formatTemperatureBand(guideline.band)}`,
    subtitle: `${fluidTypes} · ${guideline.mixtures.join(', ') || 'heated mixture'}`,
    group: `${fluidTypes} · Table ${guideline.table}`,
  };
}

export function createTableEntry({ table, page, title, section, flaps }: TableSummary): DetailEntry {
  const subtitle = `Table ${table}, p. ${page} · ${FLAP_LABELS[flaps].toLowerCase()}`;
  return { kind: 'table', id: table, title, subtitle, group: section };
}
