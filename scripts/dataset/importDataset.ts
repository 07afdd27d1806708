import { join } from 'node:path';
import { runCommand } from '../runCommand';
import { importEdition } from './edition/importEdition';

const BUNDLED_DIRECTORY = join(__dirname, '../../src/services/dataset/bundled');

void runCommand({ script: 'data:import', positionals: ['directory'] }, ({ directory }) => {
  console.log(importEdition(directory, BUNDLED_DIRECTORY));
});
