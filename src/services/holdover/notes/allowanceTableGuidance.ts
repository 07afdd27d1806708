import type { FlapSetting, FluidType, IcePelletWeather } from '../../dataset/vocabulary';
import { GENERAL_CAUTION_TEXTS, getFlapNotes, LOUT_TEXT } from './commonNotes';
import { citeGeneralInformation, citeTables, type Guidance } from './guidelineNote';

interface AllowanceTableScope {
  page: string;
  fluidType: FluidType;
  flaps: FlapSetting;
  /** The rows whose footnotes are returned. */
  weathers: IcePelletWeather[];
}

const CAUTION_PAGES: Record<FlapSetting, string> = { retracted: '66', extended: 'A-61' };

const TYPE_III_TEXT =
  'These times need undiluted (100/0) fluid, validated in Table 53 and sprayed unheated, and a rotation speed of at least 100 kt.';
const TYPE_IV_TEXT =
  'These times need undiluted (100/0) fluid, validated in Table 53, and a rotation speed of at least 100 kt. Propylene glycol (PG) fluids need 115 kt when it is colder than −10 °C (14 °F).';
const STOPPED_PRECIPITATION_TEXT =
  'If the precipitation ends within the allowance time and does not return, you may take off until 90 minutes after spraying began.';
const FALLING_TEMPERATURE_TEXT =
  'After ice pellets with any drizzle or rain, freezing or not, a fall in temperature during those 90 minutes rules out the take-off.';
const SMALL_HAIL_TEXTS = [
  'Small hail takes the ice pellet times of the same intensity, in mixed precipitation too. With no intensity reported, count it as moderate.',
  'The table lists only ice pellet codes (PL). The METAR code for small hail differs by country, so one code can lead to different times.',
];

/** A Type IV table fills its page, and its footnotes are on the next one. */
function getFootnotePage({ page, fluidType }: AllowanceTableScope): string {
  return fluidType === 'IV' ? page.replace(/\d+$/, (pageNumber) => String(Number(pageNumber) + 1)) : page;
}

export function hasLiquidComponent(weather: IcePelletWeather): boolean {
  return weather !== 'icePellets' && weather !== 'icePelletsWithSnow';
}

export function getAllowanceTableGuidance(scope: AllowanceTableScope): Guidance {
  return {
    notes: [
      ...citeTables(
        getFootnotePage(scope),
        scope.fluidType === 'III' ? TYPE_III_TEXT : TYPE_IV_TEXT,
        STOPPED_PRECIPITATION_TEXT,
        ...(scope.weathers.some(hasLiquidComponent) ? [FALLING_TEMPERATURE_TEXT] : []),
        ...SMALL_HAIL_TEXTS,
        LOUT_TEXT,
      ),
      ...citeGeneralInformation(
        19,
        'The critical surfaces should be clean before the anti-icing fluid goes on.',
        'The time no longer holds once the precipitation is heavier, or the temperature outside the range, that the table lists.',
      ),
      ...getFlapNotes(scope.flaps),
    ],
    cautions: citeTables(
      CAUTION_PAGES[scope.flaps],
      'Checking the critical surfaces does not lengthen an allowance time.',
      ...GENERAL_CAUTION_TEXTS,
    ),
  };
}
