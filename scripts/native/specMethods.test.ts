import { findMissingKotlinMethods, findMissingObjectiveCMethods } from './specMethods';

it('returns the abstract method that the Kotlin module does not override', () => {
  const specText = 'public abstract void start(Promise promise);\npublic abstract void stop();';

  expect(findMissingKotlinMethods(specText, 'override fun start(promise: Promise) {}')).toEqual(['stop']);
});

it('returns the protocol method that the Objective-C++ module defines with another type', () => {
  const specText =
    '@protocol Spec\n- (void)start:(double)delay\n  count:(double)count;\n- (void)stop:(double)delay;\n@end';
  const moduleText = '- (void)start:(double)delay count:(double)count\n{}\n- (void)stop:(int)delay\n{}';

  expect(findMissingObjectiveCMethods(specText, moduleText)).toEqual(['- (void)stop:(double)delay']);
});
