import { screen } from '@testing-library/react-native';

import { pressControl } from './userActions';

/** A string or a pattern presses that button. */
type Step = string | RegExp | (() => Promise<void>);

/** Returns the distinct results of `inspectScreen`, called at first and after each step. */
export async function sweepScreens(steps: Step[], inspectScreen: () => string[]) {
  const findings = inspectScreen();
  for (const step of steps) {
    await (typeof step === 'function' ? step() : pressControl('button', step));
    findings.push(...inspectScreen());
  }
  return [...new Set(findings)];
}

export function listHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

export function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

export function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}
