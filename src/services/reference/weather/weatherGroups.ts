import {
  HOLDOVER_WEATHERS,
  ICE_PELLET_WEATHERS,
  type IcePelletWeather,
  type Weather,
} from '../../dataset/vocabulary';
import { COLD_SOAKED_WING_TEXT } from '../../holdover/notes/commonNotes';
import { citeGeneralInformation, citeTables } from '../../holdover/notes/guidelineNote';
import {
  HEAVY_SNOW_GUIDANCE,
  TAKE_OFF_NOT_APPROVED_NOTES,
  UNLISTED_MIXTURE_NOTES,
} from '../../holdover/notes/noHoldoverGuidance';
import { WEATHER_LABELS } from '../../holdover/weatherLabels';
import {
  labelParagraphs,
  type Article,
  type ArticleGroup,
  type ArticleParagraph,
  type ArticleSection,
} from '../article';
import { COUNTRY_CODE_SECTIONS } from './countryCodeSections';
import { createIcePelletDefinition } from './icePelletDefinitions';

type WeatherWithoutIcePellets = Exclude<Weather, IcePelletWeather>;

function createIntensitySection(...paragraphs: ArticleParagraph[][]): ArticleSection {
  return { title: 'Intensities', paragraphs: paragraphs.flat() };
}

const DEFINITIONS: Record<WeatherWithoutIcePellets, Omit<Article, 'id' | 'title'>> = {
  activeFrost: {
    summary: 'Frost that is forming now. It has no METAR code.',
    paragraphs: [
      ...citeGeneralInformation(
        14,
        'It grows on any surface that is below freezing and no warmer than the frost point, typically on a calm, clear and humid night. It has no intensities, and each cell of its table holds a single time.',
      ),
      ...citeGeneralInformation(
        15,
        'The air can cool by 10 °C (18 °F) or more within one frost holdover time. The coldest temperature since the treatment sets the time.',
      ),
    ],
  },
  freezingFog: {
    summary: 'Fog that freezes on contact. Also covers freezing mist and ice crystals.',
    metarCodes: ['FZFG', 'IC', 'IC FZFG'],
    paragraphs: citeGeneralInformation(
      15,
      'It is active if you see a deposit growing in the de-icing area. Wind and taxi speed add to it: 2 g/dm²/h was measured at 1 m/s, and 5 g/dm²/h at 2.5 m/s.',
      'Freezing mist has no code of its own. Suspect it when BR is reported at 0 °C (32 °F) or colder. It has a time only alone or with ice crystals.',
    ),
  },
  snow: {
    summary: 'Snow, snow grains or snow pellets, with or without ice crystals.',
    metarCodes: ['-SN', 'SN', '+SN', 'SHSN', 'SG', 'GS (US)'],
    paragraphs: citeTables(
      74,
      'The intensity comes from visibility, daylight and temperature (Table 57), because the METAR’s own can be too low. At night and −6 °C, -SN with 1 SM counts as moderate.',
      'Prefer surface visibility to tower visibility, and never use RVR. The table also applies with blowing or drifting snow.',
    ),
    sections: [
      createIntensitySection(
        labelParagraphs('GI p. 12', {
          'Very light': '3 to 4 g/dm²/h, or 0.3 to 0.4 mm of water an hour.',
          Light: '4 to 10 g/dm²/h, or 0.4 to 1.0 mm of water an hour.',
          Moderate: '10 to 25 g/dm²/h, or 1.0 to 2.5 mm of water an hour.',
          Heavy: 'Over 25 g/dm²/h. The tables have no time for it.',
        }),
      ),
      { title: 'Heavy snow', paragraphs: [...HEAVY_SNOW_GUIDANCE.notes, ...HEAVY_SNOW_GUIDANCE.cautions] },
      ...COUNTRY_CODE_SECTIONS,
    ],
  },
  snowWithFreezingFog: {
    summary: 'Snow that falls through freezing fog.',
    metarCodes: ['-SN FZFG', 'SN FZFG'],
    paragraphs: citeTables(
      74,
      'Find the intensity with the visibility table (Table 57). Fog can make it overstate the snow, but its use is still recommended.',
    ),
    sections: [
      createIntensitySection(
        labelParagraphs('Tables p. 33', {
          'Very light to moderate': 'All three share one column.',
          Heavy: 'No holdover time.',
        }),
      ),
    ],
  },
  snowWithRain: {
    summary: 'Snow together with rain or drizzle that is not freezing.',
    metarCodes: ['-SNRA', '-RASN', '-SNDZ', '-DZSN', 'SNRA', 'RASN'],
    paragraphs: [
      ...citeGeneralInformation(
        23,
        'The dominant kind is coded first, and the + or - belongs to it. The other kind is no heavier.',
      ),
      ...citeGeneralInformation(24, 'Below 0 °C (32 °F), find out whether the rain is in fact freezing.'),
      ...citeGeneralInformation(
        26,
        'Take the intensity from the visibility table (Table 57), not from the report.',
      ),
    ],
    sections: [
      createIntensitySection(
        labelParagraphs('Tables p. 33', {
          'Very light or light': 'With light rain or drizzle, the times of light freezing rain apply.',
          Moderate: 'Has its own column, valid only above 0 °C (32 °F).',
          Heavy: 'No holdover time.',
        }),
      ),
    ],
  },
  freezingDrizzle: {
    summary: 'Fine, dense drops that freeze on contact.',
    metarCodes: ['-FZDZ', 'FZDZ', '+FZDZ'],
    paragraphs: [
      ...citeTables(
        33,
        'One column serves every intensity. Unless you are sure that it is drizzle, choose light freezing rain.',
      ),
      ...citeGeneralInformation(9, 'There is no time when it is colder than −10 °C (14 °F).'),
    ],
    sections: [
      createIntensitySection(
        labelParagraphs('GI p. 13', {
          Light: 'Protection can reach the long end of the range.',
          'Moderate or heavy': 'Expect the short end of the range.',
        }),
      ),
    ],
  },
  freezingRain: {
    summary: 'Raindrops that freeze on contact. Only light has a time.',
    metarCodes: ['-FZRA', 'FZRA', '+FZRA'],
    paragraphs: [
      ...citeGeneralInformation(
        25,
        'Only the size of the drops tells it from drizzle. If you can see or feel any precipitation, go by the reported kind and intensity, or by worse.',
      ),
      ...citeGeneralInformation(9, 'There is no time when it is colder than −10 °C (14 °F).'),
    ],
    sections: [
      createIntensitySection(
        labelParagraphs('GI p. 12', { Light: 'At most 2.5 mm an hour, or 25 g/dm²/h.' }),
        labelParagraphs('GI p. 13', { 'Moderate or heavy': 'No time exists, and take-off is not approved.' }),
      ),
    ],
  },
  rainOnColdSoakedWing: {
    summary: 'Ordinary rain that can freeze on a wing chilled by its fuel.',
    metarCodes: ['-RA', 'RA', '-DZ', 'DZ'],
    paragraphs: [
      ...citeTables(33, 'The times are valid only when the air is above 0 °C (32 °F).'),
      ...citeGeneralInformation(
        12,
        'The range covers light to moderate intensity. Heavy rain is not covered.',
      ),
    ],
    cautions: citeTables(32, COLD_SOAKED_WING_TEXT),
  },
  hail: {
    summary: 'Hailstones of ¼ inch or more.',
    metarCodes: ['GR', 'SHGR', 'TSGR'],
    paragraphs: citeGeneralInformation(
      20,
      'Stones under ¼ inch are small hail, which takes the allowance times of ice pellets.',
    ),
    cautions: TAKE_OFF_NOT_APPROVED_NOTES,
    sections: COUNTRY_CODE_SECTIONS,
  },
  otherMixture: {
    summary: 'Any combination that the tables do not name, such as snow with freezing rain.',
    metarCodes: ['-FZRASN', '-SN -FZDZ', '-FZDZ FZFG'],
    paragraphs: UNLISTED_MIXTURE_NOTES,
  },
};

function createDefinition(weather: WeatherWithoutIcePellets): Article {
  return { id: weather, title: WEATHER_LABELS[weather], ...DEFINITIONS[weather] };
}

/** The id of each article is its `Weather` value. */
export const WEATHER_GROUPS: ArticleGroup[] = [
  { title: 'Weather with a holdover time', articles: HOLDOVER_WEATHERS.map(createDefinition) },
  { title: 'Weather with an allowance time', articles: ICE_PELLET_WEATHERS.map(createIcePelletDefinition) },
  { title: 'Weather with no time', articles: [createDefinition('hail'), createDefinition('otherMixture')] },
];
