import { readFileSync, writeFileSync } from 'node:fs';

import { CommandError, runCommand } from '../runCommand';
import { buildLicenceCatalogue, formatLicenceCatalogue, type LicensedWork } from './licenceCatalogue';
import { readProductionPackages } from './readProductionPackages';

const OUTPUT_PATH = 'src/services/licences/licences.json';
const FONTS = [
  { name: 'Inter typeface', licence: 'OFL-1.1', fileName: 'Inter-OFL.txt' },
  { name: 'B612 Mono typeface', licence: 'OFL-1.1', fileName: 'B612-OFL.txt' },
  { name: 'Material Design Icons', licence: 'Apache-2.0', fileName: 'MaterialDesignIcons-Apache.txt' },
];

function readFontLicence({ name, licence, fileName }: (typeof FONTS)[number]): LicensedWork {
  return { name, licence, text: readFileSync(`assets/licences/${fileName}`, 'utf8') };
}

void runCommand({ script: 'licences', flags: ['check'] }, (_positionals, flags) => {
  const catalogue = buildLicenceCatalogue([
    ...FONTS.map(readFontLicence),
    ...readProductionPackages(process.cwd()),
  ]);
  const text = formatLicenceCatalogue(catalogue);

  if (!flags.has('check')) writeFileSync(OUTPUT_PATH, text);
  else if (readFileSync(OUTPUT_PATH, 'utf8') !== text) {
    throw new CommandError(`${OUTPUT_PATH} is out of date; run npm run licences`);
  }
  console.log(`${OUTPUT_PATH}: ${catalogue.notices.length} notices, ${Buffer.byteLength(text)} bytes`);
});
