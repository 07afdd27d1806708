import { dependencies } from '../../package.json';
import { buildLicenceCatalogue, formatLicenceCatalogue } from './licenceCatalogue';
import { readProductionPackages } from './readProductionPackages';

const FIRST_WORK = { name: 'first', licence: 'MIT', text: 'Copyright A\n\nPermission is\ngranted.\n' };
const SECOND_WORK = {
  name: 'second',
  licence: 'MIT',
  text: 'Copyright B\r\n-----\r\nPermission\r\n is granted.',
};

it('stores a paragraph once, however it is wrapped', () => {
  expect(buildLicenceCatalogue([FIRST_WORK, SECOND_WORK])).toEqual({
    notices: [
      { name: 'first', licence: 'MIT', paragraphIndexes: [0, 1] },
      { name: 'second', licence: 'MIT', paragraphIndexes: [2, 1] },
    ],
    paragraphs: ['Copyright A', 'Permission is granted.', 'Copyright B'],
  });
});

it('lists a package once when several versions are installed', () => {
  expect(buildLicenceCatalogue([FIRST_WORK, FIRST_WORK]).notices).toHaveLength(1);
});

it('formats the catalogue as JSON', () => {
  const catalogue = buildLicenceCatalogue([FIRST_WORK, SECOND_WORK]);

  expect(JSON.parse(formatLicenceCatalogue(catalogue))).toEqual(catalogue);
});

describe('readProductionPackages', () => {
  const packageNames = readProductionPackages(process.cwd()).map(({ name }) => name);

  it('includes direct and indirect dependencies', () => {
    expect(packageNames).toEqual(expect.arrayContaining([...Object.keys(dependencies), 'immer']));
  });

  it.each(['jest', 'metro'])('excludes the tool %s', (packageName) => {
    expect(packageNames).not.toContain(packageName);
  });
});
