import type { FlapSetting, FluidType, HoldoverWeather } from '../../dataset/vocabulary';
import {
  COLD_SOAKED_WING_TEXT,
  FLUID_LIST_SOURCES,
  GENERAL_CAUTION_TEXTS,
  getFlapNotes,
  LOUT_TEXT,
  TYPE_I_APPLICATION_NOTES,
} from './commonNotes';
import { citeTables, type Guidance, type GuidelineNote } from './guidelineNote';

interface HoldoverTableScope {
  page: string;
  fluidType: FluidType;
  /** null for a generic table. */
  fluidId: string | null;
  flaps: FlapSetting;
  /** The columns whose footnotes are returned. */
  weathers: HoldoverWeather[];
}

const VISIBILITY_TEXT =
  'Take the snow intensity from the visibility table (Table 57). If the reported visibility means heavy snow, there is no holdover time.';
const ABOVE_ZERO_TEXT =
  'The times for moderate snow with rain and for rain on a cold-soaked wing apply only above 0 °C (32 °F).';
const NOT_BELOW_MINUS_10_TEXT =
  'Freezing drizzle and light freezing rain have no holdover time when it is colder than −10 °C (14 °F).';

const COLUMN_FOOTNOTES: Record<HoldoverWeather, string[]> = {
  activeFrost: [
    'The temperature can change a lot during a long frost. Use the time for the coldest temperature reached between spraying and take-off.',
  ],
  freezingFog: [
    'A METAR never reports freezing mist. Mist can freeze at 0 °C (32 °F) or colder, so look outside to confirm it.',
    'The freezing fog times also cover ice crystals together with freezing fog or freezing mist.',
  ],
  snowWithFreezingFog: [VISIBILITY_TEXT],
  snow: [
    VISIBILITY_TEXT,
    'The snow times also cover ice crystals together with very light, light or moderate snow.',
  ],
  freezingDrizzle: [
    'The freezing drizzle times cover all three intensities, heavy included. Unless you are sure that it is drizzle, use light freezing rain.',
  ],
  freezingRain: [],
  snowWithRain: [
    'The snow with rain times are for moderate intensity. For very light or light snow with light rain or drizzle, read light freezing rain.',
    VISIBILITY_TEXT,
    ABOVE_ZERO_TEXT,
  ],
  rainOnColdSoakedWing: [ABOVE_ZERO_TEXT],
};

/** The page before each section, which prints the section's cautions. */
const CAUTION_PAGES: Record<FluidType | 'frost', Record<FlapSetting, string>> = {
  frost: { retracted: '9', extended: 'A-4' },
  I: { retracted: '11', extended: 'A-6' },
  II: { retracted: '14', extended: 'A-9' },
  III: { retracted: '28', extended: 'A-23' },
  IV: { retracted: '32', extended: 'A-27' },
};

const PRECIPITATION_CAUTION_TEXTS = [
  'In strong wind, jet blast or blowing snow, the fluid can fail before the shortest time shown.',
  'Heavy weather, a high precipitation rate or a high moisture content shortens the protection.',
  'Protection can also be shorter when the aircraft’s skin is colder than the air.',
];

function isFrostScope({ weathers }: HoldoverTableScope): boolean {
  return weathers.includes('activeFrost');
}

function isTypeIIOrIV({ fluidType }: HoldoverTableScope): boolean {
  return fluidType === 'II' || fluidType === 'IV';
}

function getColumnFootnotes(scope: HoldoverTableScope): string[] {
  const footnotes = new Set(scope.weathers.flatMap((weather) => COLUMN_FOOTNOTES[weather]));
  const hasFreezingLiquid =
    scope.weathers.includes('freezingDrizzle') || scope.weathers.includes('freezingRain');
  if (hasFreezingLiquid && isTypeIIOrIV(scope)) footnotes.add(NOT_BELOW_MINUS_10_TEXT);
  return [...footnotes];
}

function getTypeIIIFootnotes(scope: HoldoverTableScope): string[] {
  if (isFrostScope(scope)) {
    return [
      'The Type III frost times need a known brand, and AllClear AeroClear MAX has to be sprayed unheated.',
    ];
  }
  return [
    'These times are for fluid sprayed unheated. Heated, this fluid has no holdover time.',
    'The aircraft manufacturer says whether the low, middle or high speed table applies. If in doubt, use low speed.',
  ];
}

function getFluidFootnotes(scope: HoldoverTableScope): string[] {
  const { fluidType, fluidId } = scope;
  const footnotes = fluidType === 'III' ? getTypeIIIFootnotes(scope) : [];
  if (fluidId === null) {
    const fluidLists = isFrostScope(scope)
      ? 'Tables 58 to 61'
      : `Table ${FLUID_LIST_SOURCES[fluidType].table}`;
    footnotes.push(
      `These times hold only for a fluid and mixture on the list of tested fluids (${fluidLists}). Look up that fluid’s restrictions and keep to them.`,
    );
  }
  const suggestsTypeI = fluidType !== 'I' && !isFrostScope(scope);
  footnotes.push(
    suggestsTypeI ? `${LOUT_TEXT} Where Type ${fluidType} is ruled out, consider Type I.` : LOUT_TEXT,
  );
  return footnotes;
}

function getSectionCautions(scope: HoldoverTableScope): GuidelineNote[] {
  if (isFrostScope(scope)) return citeTables(CAUTION_PAGES.frost[scope.flaps], ...GENERAL_CAUTION_TEXTS);
  return citeTables(
    CAUTION_PAGES[scope.fluidType][scope.flaps],
    ...PRECIPITATION_CAUTION_TEXTS,
    ...(isTypeIIOrIV(scope) ? [COLD_SOAKED_WING_TEXT] : []),
    ...GENERAL_CAUTION_TEXTS,
  );
}

/** The footnote that assigns the light freezing rain column to very light and light snow with rain. */
export function getLightSnowWithRainNotes(page: string): GuidelineNote[] {
  return citeTables(
    page,
    'Very light or light snow with light rain or drizzle takes the times of light freezing rain.',
    VISIBILITY_TEXT,
  );
}

/** Brand tables of one fluid type all print the same footnotes, so `fluidId` is only tested for null. */
export function getHoldoverTableGuidance(scope: HoldoverTableScope): Guidance {
  return {
    notes: [
      ...(scope.fluidType === 'I' ? TYPE_I_APPLICATION_NOTES : []),
      ...citeTables(scope.page, ...getColumnFootnotes(scope), ...getFluidFootnotes(scope)),
      ...getFlapNotes(scope.flaps),
    ],
    cautions: getSectionCautions(scope),
  };
}
