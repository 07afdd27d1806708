import { findAutolinkingErrors } from './autolinking';

function createConfig(platforms) {
  return { dependencies: { 'react-native-svg': { platforms } } };
}

it('accepts a native package that is linked for both platforms', () => {
  expect(findAutolinkingErrors(['react-native-svg'], createConfig({ ios: {}, android: {} }))).toEqual([]);
});

it('reports the platform that a native package is not linked for', () => {
  expect(findAutolinkingErrors(['react-native-svg'], createConfig({ ios: {}, android: null }))).toEqual([
    'react-native-svg is not autolinked for android',
  ]);
});

it('ignores a package without native code', () => {
  expect(findAutolinkingErrors(['moment'], { dependencies: {} })).toEqual([]);
});
