import type { Dataset } from '../dataset/createDataset';
import { BRAKING_ACTION_LABELS } from '../runwayReport/brakingAction';
import { APPLICATION_GUIDELINES, type ApplicationGuideline } from './application/applicationGuidelines';
import type { Article, ArticleGroup } from './article';
import { formatGlycol } from './fluidFacts';
import { listSectionEntries } from './indexEntries';
import {
  createApplicationEntry,
  createArticleEntry,
  createFluidEntry,
  createTableEntry,
  RUNWAY_MATRIX_ENTRY,
  SNOW_INTENSITY_ENTRY,
  type ArticleKind,
  type ReferenceEntry,
} from './referenceEntries';
import { RUNWAY_MATRIX_ROWS } from './runwayMatrix';
import { listTables } from './tables/tableCatalogue';
import { TERM_GROUPS } from './terms/termGroups';
import { WEATHER_GROUPS } from './weather/weatherGroups';

export interface SearchDocument {
  entry: ReferenceEntry;
  /** Words that rank like the entry's title. */
  keywords: string;
  bodyTexts: string[];
}

function getArticleTexts({ summary, paragraphs, cautions = [], sections = [] }: Article): string[] {
  const allParagraphs = [...paragraphs, ...sections.flatMap((section) => section.paragraphs)];
  return [
    summary,
    ...sections.map((section) => section.title),
    ...allParagraphs.flatMap(({ label = '', text }) => [label, text]),
    ...cautions.map((caution) => caution.text),
  ];
}

function createArticleDocuments(kind: ArticleKind, groups: ArticleGroup[]): SearchDocument[] {
  return groups.flatMap(({ title, articles }) =>
    articles.map((article) => ({
      entry: createArticleEntry(kind, article, title),
      keywords: article.metarCodes?.join(' ') ?? '',
      bodyTexts: getArticleTexts(article),
    })),
  );
}

/** Omits the cautions: the guidelines of a table share them, so a match would return every one. */
function createApplicationDocument(guideline: ApplicationGuideline): SearchDocument {
  const entry = createApplicationEntry(guideline);
  return {
    entry,
    keywords: `application ${entry.group}`,
    bodyTexts: guideline.steps.flatMap((step) => [step.title, ...step.instructions, ...step.mixtures]),
  };
}

/** The order breaks ties between equally good matches. */
export function listSearchDocuments(dataset: Dataset): SearchDocument[] {
  return [
    ...createArticleDocuments('weather', WEATHER_GROUPS),
    ...createArticleDocuments('term', TERM_GROUPS),
    {
      entry: SNOW_INTENSITY_ENTRY,
      keywords: `snowfall visibility decoder Table ${dataset.visibilityTable.table}`,
      bodyTexts: [SNOW_INTENSITY_ENTRY.subtitle],
    },
    {
      entry: RUNWAY_MATRIX_ENTRY,
      keywords: 'assessment matrix RCAM RWYCC GRF SNOWTAM braking action',
      bodyTexts: [
        ...RUNWAY_MATRIX_ROWS.flatMap((row) => row.surfaces),
        ...Object.values(BRAKING_ACTION_LABELS),
      ],
    },
    ...listSectionEntries(dataset).map((entry) => ({ entry, keywords: '', bodyTexts: [] })),
    ...dataset.fluids.map((fluid) => {
      const entry = createFluidEntry(fluid);
      return { entry, keywords: entry.subtitle, bodyTexts: [formatGlycol(fluid), 'glycol fluid'] };
    }),
    ...listTables(dataset).map((table) => {
      const entry = createTableEntry(table);
      const keywords = `Table ${table.table} ${table.manufacturer ?? ''}`;
      return { entry, keywords, bodyTexts: [table.section, entry.subtitle] };
    }),
    ...APPLICATION_GUIDELINES.map(createApplicationDocument),
  ];
}
