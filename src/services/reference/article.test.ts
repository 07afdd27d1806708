import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { WEATHERS } from '../dataset/vocabulary';
import { getIntensities } from '../holdover/weather';
import { TERM_GROUPS } from './terms/termGroups';
import { ICE_PELLET_METAR_CODES } from './weather/icePelletDefinitions';
import { WEATHER_GROUPS } from './weather/weatherGroups';

const weatherDefinitions = WEATHER_GROUPS.flatMap((group) => group.articles);
const terms = TERM_GROUPS.flatMap((group) => group.articles);
const articles = [...weatherDefinitions, ...terms];

it('defines every weather that the calculator offers', () => {
  expect(weatherDefinitions.map(({ id }) => id)).toEqual(WEATHERS);
});

it('gives METAR codes for every weather except frost', () => {
  expect(weatherDefinitions.filter(({ metarCodes }) => !metarCodes?.length)).toMatchObject([
    { id: 'activeFrost' },
  ]);
});

it.each(WEATHERS.filter((weather) => getIntensities(weather).length > 0))(
  'describes the intensities of %s',
  (weather) => {
    const { sections } = weatherDefinitions.find(({ id }) => id === weather);

    expect(sections.map(({ title }) => title)).toContainEqual(expect.stringMatching(/^Intensit/));
  },
);

it('lists METAR codes for exactly the rows of the allowance tables', () => {
  const tableRows = loadBundledDataset('FAA').allowanceTables.flatMap((table) => table.rows);
  const codedRows = Object.entries(ICE_PELLET_METAR_CODES).flatMap(([weather, codesByIntensity]) =>
    Object.keys(codesByIntensity).map((intensity) => `${intensity} ${weather}`),
  );

  expect(new Set(codedRows)).toEqual(new Set(tableRows.map((row) => `${row.intensity} ${row.weather}`)));
});

it('gives each article a unique id', () => {
  expect(new Set(articles.map(({ id }) => id)).size).toBe(articles.length);
});

it('cites a document and page in every article', () => {
  const uncitedArticles = articles.filter(
    ({ paragraphs }) => !paragraphs.some(({ citation }) => /^(GI|Tables) p\. \d+$/.test(citation)),
  );

  expect(uncitedArticles).toEqual([]);
});
