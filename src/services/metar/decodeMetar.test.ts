import { decodeMetar, MAX_METAR_TEXT_LENGTH } from './decodeMetar';

const NOW = new Date('2027-01-09T11:35:00Z');
const REPORT = 'METAR KBUF 091054Z 27012KT 1 1/2SM -SN BR OVC009 M06/M08 A2992 RMK AO2';
const FORECAST = 'TAF KBUF 091120Z 0912/1012 27012KT 1/2SM +SN OVC004';

function decodeGroups(groups: string) {
  return decodeMetar(`EFHK 091120Z 27012KT ${groups}`, NOW);
}

describe('decodeMetar', () => {
  it('reads the station, time, temperature, visibility and weather', () => {
    expect(decodeMetar(REPORT, NOW)).toMatchObject({
      station: 'KBUF',
      observedAt: new Date('2027-01-09T10:54:00Z'),
      temperatureC: -6,
      visibility: { value: 1.5, unit: 'SM' },
      weatherGroups: ['-SN', 'BR'],
      unreadableGroups: [],
    });
  });

  it.each([
    ['M12/', -12],
    ['M12///', -12],
    ['02/M01', 2],
    ['M00/M01', 0],
    ['-04/-06', -4],
    ['/////', null],
    ['///M05', null],
  ])('reads the temperature group %s as %s', (group, temperatureC) => {
    expect(decodeGroups(`9999 OVC010 ${group} Q1001`)).toMatchObject({ temperatureC, unreadableGroups: [] });
  });

  it.each([
    ['CAVOK', 9999, 'm'],
    ['9999NDV', 9999, 'm'],
    ['3000 1200NE', 3000, 'm'],
    ['0900 0650', 900, 'm'],
    ['1200S 6000N', 1200, 'm'],
    ['15KM', 15000, 'm'],
    ['1/16SM', 0.0625, 'SM'],
    ['M1/4SM', 0.25, 'SM'],
    ['P6SM', 6, 'SM'],
    ['2 SM', 2, 'SM'],
  ])('reads the visibility %s as %d %s', (groups, value, unit) => {
    expect(decodeGroups(`${groups} M02/M03`)).toMatchObject({
      visibility: { value, unit },
      unreadableGroups: [],
    });
  });

  it('does not read RVR as visibility', () => {
    expect(decodeGroups('//// R04L/0800U SN M02/M03').visibility).toBeNull();
  });

  it.each([
    ['SFC VIS 1 1/4 P0001', 1.25],
    ['SFC VIS 1 4/012', 1],
    ['SFC VIS 1/2V1', 0.5],
    ['TWR VIS 1/2', 2],
  ])('reads 2SM with the remark %s as %d SM', (remark, value) => {
    expect(decodeGroups(`2SM -SN M02/M03 A2992 RMK ${remark}`).visibility).toEqual({ value, unit: 'SM' });
  });

  it.each(['-SNFZDZ', '+TSGSRA', 'FZBCFG', '-FZRASNPL', '-VCTSSN'])(
    'parses the weather group %s',
    (group) => {
      expect(decodeGroups(`2000 ${group} M02/M03`)).toMatchObject({
        weatherGroups: [group],
        unreadableGroups: [],
      });
    },
  );

  it.each(['240V300', 'R22L/4000VP6000FT/D', 'R/SNOCLO', 'VCSH', 'BKN008///', '//////CB', 'VV///', 'NCD'])(
    'ignores %s before the temperature',
    (group) => {
      expect(decodeGroups(`2000 -SN ${group} M02/M03`)).toMatchObject({
        weatherGroups: ['-SN'],
        unreadableGroups: [],
      });
    },
  );

  it.each([
    'TEMPO +SN',
    'TEMP0 +SN',
    'BCMG FZRA',
    'FM1200 FZRA',
    '0600 +SN',
    'REFZRA',
    'R04L/490195 R22/CLRD70 YLO1',
    'WS ALL RWY',
    'RMK FZRA',
  ])('ignores %s after the pressure', (groups) => {
    expect(decodeGroups(`2000 -SN M02/M03 Q1001 ${groups}`)).toMatchObject({
      visibility: { value: 2000 },
      weatherGroups: ['-SN'],
      unreadableGroups: [],
    });
  });

  it.each([
    ['2000 -SNXX M02/M03', '-SNXX'],
    ['2000 -FZ RA M02/M03', '-FZ'],
    ['2000 + SN M02/M03', '+'],
    ['2000 FZRAOVC004 M02/M03', 'FZRAOVC004'],
    ['11/2SM -SN M02/M03', '11/2SM'],
    ['2000 -SN M 02/M03', 'M'],
    ['2000 M02/M03 FZRA Q1001', 'FZRA'],
    ['2SM -SN M02/M03 A2992 RMK SFC VIS LOW', 'SFC VIS LOW'],
  ])('in "%s" reports %s as unreadable', (groups, unreadableGroup) => {
    expect(decodeGroups(groups)).toMatchObject({ unreadableGroups: [unreadableGroup] });
  });

  it.each([
    ['lower case', REPORT.toLowerCase()],
    ['wrapped lines', REPORT.replaceAll(' ', '\r\n  ')],
    ['no-break spaces', REPORT.replaceAll(' ', '\u00a0')],
    ['an en dash', REPORT.replace('-', '–')],
    ['a zero-width space', REPORT.replace('SN', 'S\u200bN')],
    ['a closing equals sign', `${REPORT}=`],
    ['quotation marks', `“${REPORT}”`],
    ['a heading', `Buffalo 2027/01/09 10:54\n${REPORT}`],
    ['a TAF after it', `${REPORT}\n${FORECAST}`],
    ['a TAF before it', `${FORECAST}\n${REPORT}`],
  ])('gives the same result for a report with %s', (_title, text) => {
    expect(decodeMetar(text, NOW)).toEqual(decodeMetar(REPORT, NOW));
  });

  it('does not parse the time of the next report as a header', () => {
    expect(decodeMetar(`${REPORT} LAST OBS/NEXT 091300Z`, NOW)).toMatchObject({ stations: ['KBUF'] });
  });

  it('reads the newest of several reports of one station', () => {
    const text = `${REPORT}\nKBUF 091121Z 27012KT 1/2SM SN M07/M08\nKBUF 090954Z 27012KT 5SM M05/M08`;

    expect(decodeMetar(text, NOW)).toMatchObject({ temperatureC: -7, reportCount: 3 });
  });

  it.each(['1/2SM', '1 1/2SM', '0800', 'CAVOK'])(
    'finds a newer report that has no wind before %s',
    (visibility) => {
      expect(decodeMetar(`${REPORT}\nKBUF 091121Z ${visibility} M07/M08`, NOW).temperatureC).toBe(-7);
    },
  );

  it('does not apply the remarks of a following report that has no wind', () => {
    const text = `${REPORT}\nKROC 091054Z 2SM -SN M05/M08 RMK SFC VIS 3`;

    expect(decodeMetar(text, NOW, 'KBUF').visibility).toEqual({ value: 1.5, unit: 'SM' });
  });

  it.each([
    ['CCA', 'CCB'],
    ['CCB', 'CCA'],
  ])('prefers the later correction when %s precedes %s', (firstMark, secondMark) => {
    const groupsByMark = { CCA: 'M08/M10', CCB: 'M09/M10' };
    const text = [firstMark, secondMark]
      .map((mark) => `CYUL 091100Z ${mark} 27012KT 1SM ${groupsByMark[mark]}`)
      .join('\n');

    expect(decodeMetar(text, NOW).temperatureC).toBe(-9);
  });

  it('prefers a correction to the report that it corrects', () => {
    expect(decodeMetar(`${REPORT}\nKBUF 091054Z COR 27012KT 1SM M09/M10`, NOW).temperatureC).toBe(-9);
  });

  it('reads the selected station among several', () => {
    expect(decodeMetar(`${REPORT}\nKROC 091054Z 27012KT 1SM M09/M10`, NOW, 'KROC').temperatureC).toBe(-9);
  });

  it.each([
    ['empty', ' \n'],
    ['tooLong', REPORT.padEnd(MAX_METAR_TEXT_LENGTH + 1)],
    ['forecast', FORECAST],
    ['forecast', FORECAST.replace('TAF ', '')],
    ['forecast', 'TAF AMD KBUF 091120Z 27012KT 1SM -SN'],
    ['notMetar', 'Light snow, minus six'],
    ['invalidTime', REPORT.replace('091054Z', '092554Z')],
    ['severalStations', `${REPORT}\n${REPORT.replace('KBUF', 'KROC')}`],
  ])('refuses with the reason %s (case %#)', (reason, text) => {
    expect(decodeMetar(text, NOW)).toMatchObject({
      reason,
      temperatureC: null,
      visibility: null,
      weatherGroups: [],
    });
  });
});
