import { citeTables } from '../../services/holdover/notes/guidelineNote';

export const VISIBILITY_TABLE_NOTES = citeTables(
  74,
  'Enter the prevailing visibility from the METAR or SPECI, or what you observe yourself. Never use RVR.',
  'If a report gives both tower and surface visibility, take the surface value, also when it is in the remarks.',
  'The table covers snow, snow grains and snow pellets: alone, with blowing or drifting snow, or mixed with ice crystals, freezing fog, rain or drizzle.',
  'Fog, haze or smoke can make the table overstate the snowfall. Use it even then, because the intensity in a report can understate it.',
);
