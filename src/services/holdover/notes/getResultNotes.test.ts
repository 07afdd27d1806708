import { createQuery } from '../../../../test/createQuery';
import { getResultNotes } from './getResultNotes';

function getLines(queryOverrides, result) {
  const { notes, cautions } = getResultNotes(createQuery(queryOverrides), result);
  const joinLines = (entries) => entries.map(({ text, citation }) => `${text} [${citation}]`).join('\n');
  return { notes: joinLines(notes), cautions: joinLines(cautions) };
}

function getHoldoverLines(queryOverrides = {}, { page = '33', isDegreeSpecific = false } = {}) {
  return getLines(queryOverrides, { kind: 'holdover', isDegreeSpecific, source: { page } });
}

function getAllowanceLines(queryOverrides, page) {
  return getLines({ weather: 'icePellets', ...queryOverrides }, { kind: 'allowance', source: { page } });
}

function getNoHoldoverLines(queryOverrides, reason = 'weatherNotCovered') {
  return getLines(queryOverrides, { kind: 'noHoldover', reason });
}

describe('getResultNotes for a holdover time', () => {
  it('cites the page of the table for a column footnote', () => {
    expect(getHoldoverLines().notes).toMatch(/visibility table \(Table 57\).*\[Tables p\. 33\]/);
  });

  it('omits the footnotes of other columns', () => {
    expect(getHoldoverLines().notes).not.toMatch(/drizzle|mist/);
  });

  it.each([
    ['I', 'retracted', '11'],
    ['II', 'retracted', '14'],
    ['III', 'extended', 'A-23'],
    ['IV', 'extended', 'A-27'],
  ])('cites the section page for Type %s with flaps %s', (fluidType, flaps, expectedPage) => {
    expect(getHoldoverLines({ fluidType, flaps }).cautions).toContain(
      `shortest time shown. [Tables p. ${expectedPage}]`,
    );
  });

  it('omits the precipitation cautions for frost', () => {
    expect(getHoldoverLines({ weather: 'activeFrost' }).cautions).not.toMatch(/jet blast/);
  });

  it.each(['snow', 'activeFrost'])('adds the three Type I conditions in %s', (weather) => {
    expect(getHoldoverLines({ weather, fluidType: 'I' }).notes).toMatch(
      /60 °C.*\n.*1 l\/m².*\n.*10 °C.*\[Tables p\. 89\]/,
    );
  });

  it.each(['snow', 'activeFrost'])('requires unheated Type III fluid in %s', (weather) => {
    expect(getHoldoverLines({ weather, fluidType: 'III' }).notes).toMatch(/sprayed unheated/);
  });

  it('cites the fluid list for a generic table', () => {
    expect(getHoldoverLines().notes).toMatch(/Table 61/);
  });

  it('omits the fluid list for a brand table', () => {
    expect(getHoldoverLines({ fluidId: 'brand' }).notes).not.toMatch(/Table 61/);
  });

  it('states the -10 °C limit of freezing rain for Type IV', () => {
    expect(getHoldoverLines({ weather: 'freezingRain' }).notes).toMatch(/colder than −10 °C/);
  });

  it('omits the -10 °C limit for Type III, whose tables have no such footnote', () => {
    expect(getHoldoverLines({ weather: 'freezingRain', fluidType: 'III' }).notes).not.toMatch(
      /colder than −10 °C/,
    );
  });

  it('explains that light snow with rain reads the light freezing rain column', () => {
    expect(getHoldoverLines({ weather: 'snowWithRain' }).notes).toMatch(
      /takes the times of light freezing rain/,
    );
  });

  it('omits the 0 °C limit for light snow with rain', () => {
    expect(getHoldoverLines({ weather: 'snowWithRain' }).notes).not.toMatch(/only above 0 °C/);
  });

  it('limits moderate snow with rain to temperatures above 0 °C', () => {
    expect(getHoldoverLines({ weather: 'snowWithRain', intensity: 'moderate' }).notes).toMatch(
      /only above 0 °C/,
    );
  });

  it('explains the adjusted tables with flaps extended', () => {
    expect(getHoldoverLines({ flaps: 'extended' }).notes).toMatch(/76 %/);
  });

  it('omits the adjusted tables with flaps retracted', () => {
    expect(getHoldoverLines().notes).not.toMatch(/76 %/);
  });

  it('adds the guidance for a degree-specific time', () => {
    expect(getHoldoverLines({}, { isDegreeSpecific: true }).notes).toMatch(/still current\. \[GI p\. 34\]/);
  });

  it('keeps the standard notes for a degree-specific time', () => {
    expect(getHoldoverLines({}, { isDegreeSpecific: true }).notes).toContain(getHoldoverLines().notes);
  });
});

describe('getResultNotes for an allowance time', () => {
  it.each([
    ['III', '68', '68'],
    ['IV', '71', '72'],
    ['IV', 'A-63', 'A-64'],
  ])('cites the footnotes of the Type %s table on page %s at page %s', (fluidType, page, expectedPage) => {
    expect(getAllowanceLines({ fluidType }, page).notes).toContain(
      `90 minutes after spraying began. [Tables p. ${expectedPage}]`,
    );
  });

  it('warns of a falling temperature for ice pellets with rain', () => {
    expect(getAllowanceLines({ weather: 'icePelletsWithRain' }, '71').notes).toMatch(/fall in temperature/);
  });

  it('omits the falling temperature for ice pellets with snow', () => {
    expect(getAllowanceLines({ weather: 'icePelletsWithSnow' }, '71').notes).not.toMatch(
      /fall in temperature/,
    );
  });

  it('cautions that a check does not extend the time', () => {
    expect(getAllowanceLines({}, '71').cautions).toMatch(
      /does not lengthen an allowance time\. \[Tables p\. 66\]/,
    );
  });
});

describe('getResultNotes without a time', () => {
  it('gives the heavy snow procedure', () => {
    expect(getNoHoldoverLines({ intensity: 'heavy' }).notes).toMatch(
      /5 minutes before take-off\. \[GI p\. 16\]/,
    );
  });

  it('does not prohibit take-off in heavy snow', () => {
    expect(getNoHoldoverLines({ intensity: 'heavy' }).cautions).not.toMatch(/not approved/);
  });

  it.each([
    ['hail', null],
    ['freezingRain', 'moderate'],
    ['icePellets', 'heavy'],
  ])('states that take-off is not approved in %s with intensity %s', (weather, intensity) => {
    expect(getNoHoldoverLines({ weather, intensity }).cautions).toMatch(/not approved.*\[GI p\. 13\]/);
  });

  it('forbids an estimate for an unlisted mixture of precipitation', () => {
    expect(getNoHoldoverLines({ weather: 'otherMixture', intensity: null }).notes).toMatch(
      /time of your own/,
    );
  });

  it.each([
    ['freezingDrizzle', -11, 'GI p. 9'],
    ['rainOnColdSoakedWing', -1, 'GI p. 24'],
  ])('explains the restriction on %s at %d °C', (weather, temperatureC, expectedCitation) => {
    expect(getNoHoldoverLines({ weather, temperatureC }, 'temperatureRestriction').notes).toContain(
      expectedCitation,
    );
  });
});
