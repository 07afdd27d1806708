import type { ArticleGroup } from '../article';
import { AIRCRAFT_TERMS } from './aircraftTerms';
import { FLUID_TERMS } from './fluidTerms';
import { TIME_TERMS } from './timeTerms';
import { TREATMENT_TERMS } from './treatmentTerms';

export const TERM_GROUPS: ArticleGroup[] = [
  { title: 'Times and tables', articles: TIME_TERMS },
  { title: 'Fluids', articles: FLUID_TERMS },
  { title: 'Treatment', articles: TREATMENT_TERMS },
  { title: 'Aircraft and checks', articles: AIRCRAFT_TERMS },
];
