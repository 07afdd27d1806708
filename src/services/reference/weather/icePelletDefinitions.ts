import { INTENSITIES, type IcePelletWeather, type Intensity } from '../../dataset/vocabulary';
import { hasLiquidComponent } from '../../holdover/notes/allowanceTableGuidance';
import { citeGeneralInformation, citeTables } from '../../holdover/notes/guidelineNote';
import { formatWeather, WEATHER_LABELS } from '../../holdover/weatherLabels';
import { labelParagraphs, type Article, type ArticleParagraph, type ArticleSection } from '../article';
import { COUNTRY_CODE_SECTIONS } from './countryCodeSections';

/** The METAR codes of each row of the allowance tables (Tables p. 69). */
export const ICE_PELLET_METAR_CODES: Record<IcePelletWeather, Partial<Record<Intensity, string[]>>> = {
  icePellets: { light: ['-PL'], moderate: ['PL'] },
  icePelletsWithSnow: { light: ['-PLSN', '-SNPL'], moderate: ['PLSN', 'SNPL'] },
  icePelletsWithFreezingDrizzle: { light: ['-PLFZDZ', '-FZDZPL'], moderate: ['PLFZDZ', 'FZDZPL'] },
  icePelletsWithDrizzle: { light: ['-PLDZ', '-DZPL'], moderate: ['PLDZ', 'DZPL'] },
  icePelletsWithFreezingRain: { light: ['-PLFZRA', '-FZRAPL'] },
  icePelletsWithRain: { light: ['-PLRA', '-RAPL'], moderate: ['PLRA', 'RAPL'] },
  icePelletsWithFreezingRainAndSnow: {
    light: ['-PLFZRASN', '-PLSNFZRA', '-FZRAPLSN', '-FZRASNPL', '-SNPLFZRA', '-SNFZRAPL'],
  },
  icePelletsWithRainAndSnow: { light: ['-PLRASN', '-PLSNRA', '-RAPLSN', '-RASNPL', '-SNPLRA', '-SNRAPL'] },
};

const SUMMARIES: Record<IcePelletWeather, string> = {
  icePellets: 'Hard grains of frozen rain. Small hail counts as the same.',
  icePelletsWithSnow: 'Pellets or small hail falling together with snow.',
  icePelletsWithFreezingDrizzle: 'Pellets or small hail with fine drops that freeze on contact.',
  icePelletsWithDrizzle: 'Pellets or small hail with drizzle, above 0 °C.',
  icePelletsWithFreezingRain: 'Pellets or small hail with rain that freezes on contact.',
  icePelletsWithRain: 'Pellets or small hail with rain, above 0 °C.',
  icePelletsWithFreezingRainAndSnow: 'All three at once. Only Type IV fluids have a time.',
  icePelletsWithRainAndSnow: 'All three at once, above 0 °C. Only Type IV fluids have a time.',
};

const ALLOWANCE_PARAGRAPHS = [
  ...citeTables(
    67,
    'This weather has an allowance time instead of a holdover time, and only with a validated, undiluted Type III or IV brand.',
  ),
  ...citeGeneralInformation(
    21,
    'Small hail takes the times of ice pellets. Reported without + or -, it counts as moderate.',
  ),
];

const LIQUID_COMPONENT_PARAGRAPHS = citeGeneralInformation(
  18,
  'After this mixture stops, the 90-minute rule holds only while the temperature does not drop.',
);

const INTENSITY_SECTION: ArticleSection = {
  title: 'Intensity of the pellets',
  paragraphs: labelParagraphs('GI p. 25', {
    Light: 'So sparse that they never cover a surface, however long they fall.',
    Moderate: 'They build up slowly on the ground.',
    Heavy: 'They build up quickly on the ground.',
  }),
};

function getCoveredCombinations(weather: IcePelletWeather): ArticleParagraph[] {
  return INTENSITIES.flatMap((intensity) => {
    const metarCodes = ICE_PELLET_METAR_CODES[weather][intensity];
    if (!metarCodes) return [];
    return labelParagraphs('Tables p. 69', {
      [formatWeather({ weather, intensity })]: `Reported as ${metarCodes.join(', ')}.`,
    });
  });
}

export function createIcePelletDefinition(weather: IcePelletWeather): Article {
  return {
    id: weather,
    title: WEATHER_LABELS[weather],
    summary: SUMMARIES[weather],
    metarCodes: Object.values(ICE_PELLET_METAR_CODES[weather]).flat(),
    paragraphs: [
      ...ALLOWANCE_PARAGRAPHS,
      ...(hasLiquidComponent(weather) ? LIQUID_COMPONENT_PARAGRAPHS : []),
    ],
    cautions: citeGeneralInformation(13, 'Take-off is not approved in heavy ice pellets.'),
    sections: [
      { title: 'Rows in the allowance tables', paragraphs: getCoveredCombinations(weather) },
      INTENSITY_SECTION,
      ...COUNTRY_CODE_SECTIONS,
    ],
  };
}
