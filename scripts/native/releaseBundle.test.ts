import { findBundleErrors } from './releaseBundle';

const ROOT_DIRECTORY = '/home/dev/wingclock';

function findErrors({ relativePaths = ['index.js'], sizeBytes = 4_000_000 }) {
  const modulePaths = relativePaths.map((path) => `${ROOT_DIRECTORY}/${path}`);
  return findBundleErrors({ modulePaths, sizeBytes }, ROOT_DIRECTORY);
}

it('accepts app and library modules at the size limit', () => {
  const relativePaths = ['index.js', 'src/App.tsx', 'device.ts', 'node_modules/library/dev/index.js'];

  expect(findErrors({ relativePaths })).toEqual([]);
});

it.each(['dev/createFakeStore.ts', 'test/renderApp.tsx', 'src/App.test.tsx'])('reports %s', (path) => {
  expect(findErrors({ relativePaths: ['index.js', path] })).toEqual([
    `contains the development module ${path}`,
  ]);
});

it('reports a bundle over the size limit', () => {
  expect(findErrors({ sizeBytes: 4_000_001 })).toEqual(['has 4000001 bytes; the limit is 4000000']);
});

it('reports a source map without the entry file', () => {
  expect(findErrors({ relativePaths: [] })).toEqual(['has a source map that does not list index.js']);
});
