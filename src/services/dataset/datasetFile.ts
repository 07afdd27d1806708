import type {
  AllowanceGroup,
  FlapSetting,
  FluidType,
  HoldoverWeather,
  IcePelletWeather,
  Intensity,
  Lighting,
  Mixture,
  Publisher,
  Restriction,
  SpeedClass,
  WingSurface,
} from './vocabulary';

export interface Edition {
  publisher: Publisher;
  /** For example "2026-2027". */
  season: string;
  /** The issue as printed, for example "Original Issue". */
  version: string;
  /** YYYY-MM-DD. */
  publishedAt: string;
  /** YYYY-MM-DD, inclusive. */
  validUntil: string;
  sourceUrl: string;
}

export interface FluidListing {
  /** A `Mixture` for Types II to IV. For Type I, the dilution that gives the LOUT, such as "71/29". */
  mixture: string;
  /** Lowest operational use temperature per speed class; null where the fluid was not tested. */
  loutC: Record<SpeedClass, number | null>;
}

export interface Fluid {
  id: string;
  type: FluidType;
  manufacturer: string;
  name: string;
  /** As printed, for example "PG" or "EG". */
  glycol: string;
  /** YYYY-MM-DD. */
  testExpiryDate: string | null;
  /** Applies to the undiluted fluid; null when it is not validated for allowance times. */
  allowanceGroup: AllowanceGroup | null;
  listings: FluidListing[];
}

export interface TableColumn {
  weather: HoldoverWeather;
  /** null: the column serves every intensity. */
  intensity: Intensity | null;
}

export type HoldoverCell = [minMinutes: number, maxMinutes: number, restriction?: Restriction];

export interface HoldoverRow {
  /** In the notation of `parseTemperatureBand`. */
  band: string;
  /** null for Type I. */
  mixture: Mixture | null;
  /** One entry per column; null where no time is published. */
  cells: (HoldoverCell | null)[];
}

/**
 * A null `fluidId` marks a generic table. A null `wingSurface` or `speedClass` serves every value.
 * The frost table is printed once but stored as one entry per fluid type and wing surface.
 */
export interface HoldoverTable {
  table: string;
  page: string;
  fluidType: FluidType;
  fluidId: string | null;
  flaps: FlapSetting;
  wingSurface: WingSurface | null;
  speedClass: SpeedClass | null;
  columns: TableColumn[];
  rows: HoldoverRow[];
}

interface DegreeSpecificRow {
  temperatureC: number;
  cells: ([minMinutes: number, maxMinutes: number] | null)[];
}

export interface DegreeSpecificTable {
  /** The `table` of the standard table that these times refine. */
  standardTable: string;
  fluidType: FluidType;
  fluidId: string | null;
  flaps: FlapSetting;
  speedClass: SpeedClass | null;
  mixture: Mixture;
  columns: TableColumn[];
  rows: DegreeSpecificRow[];
}

export interface AllowanceRow {
  weather: IcePelletWeather;
  intensity: Intensity;
  band: string;
  minRotationSpeedKt: number;
  minutes: number;
}

export interface AllowanceTable {
  table: string;
  page: string;
  allowanceGroup: AllowanceGroup;
  flaps: FlapSetting;
  rows: AllowanceRow[];
}

export interface VisibilityRow {
  lighting: Lighting;
  band: string;
  /** Inclusive; null means no maximum. */
  maxVisibilitySm: number | null;
  maxVisibilityM: number | null;
  intensity: Intensity;
}

export interface VisibilityTable {
  table: string;
  page: string;
  /** Sorted by ascending visibility. */
  rows: VisibilityRow[];
}

/** One edition of one publisher's guidelines, as `npm run data:import` writes it. */
export interface DatasetFile {
  edition: Edition;
  /** Added to each LOUT. 0, because the published LOUT contains the freezing point buffer (Tables p. 87). */
  loutBufferC: number;
  fluids: Fluid[];
  holdoverTables: HoldoverTable[];
  degreeSpecificTables: DegreeSpecificTable[];
  allowanceTables: AllowanceTable[];
  visibilityTable: VisibilityTable;
}
