import { labelParagraphs, type ArticleSection } from '../article';

const SNOW_PELLETS_TEXT = 'Snow pellets. Choose snow.';
const SMALL_HAIL_TEXT = 'Small hail. Choose ice pellets.';
const HAIL_TEXT = 'Hail. No time exists.';

/** The meaning of the METAR codes GS and GR by the country of the station. */
export const COUNTRY_CODE_SECTIONS: ArticleSection[] = [
  {
    title: 'GS and GR in the United States',
    paragraphs: labelParagraphs('GI p. 21', {
      'GS or SHGS': SNOW_PELLETS_TEXT,
      'GR, with a size under ¼ inch in the remarks': SMALL_HAIL_TEXT,
      'GR, with ¼ inch or more in the remarks': HAIL_TEXT,
    }),
  },
  {
    title: 'GS and GR in Canada',
    paragraphs: labelParagraphs('GI p. 21', {
      'SHGS or TSGS, with no remark': `${SNOW_PELLETS_TEXT} GS is never reported on its own.`,
      'SHGS or TSGS, with a hail size in the remarks': SMALL_HAIL_TEXT,
      GR: HAIL_TEXT,
    }),
  },
  {
    title: 'GS and GR in other countries',
    paragraphs: labelParagraphs('GI p. 21', {
      'GS or SHGS':
        'Either small hail or snow pellets. Choose ice pellets, unless the report leaves no doubt that they are snow pellets.',
      GR: HAIL_TEXT,
    }),
  },
];
