import { Dimensions } from 'react-native';

import { TYPOGRAPHY } from '../../src/components/theme/tokens';

/** Scales a pixel `length` below `unscaledFrom`; the app does not let its largest text variants scale. */
function scaleLength(length: string, textScale: number, unscaledFrom: number): string {
  const pixels = parseFloat(length);
  return length.endsWith('px') && pixels < unscaledFrom ? `${pixels * textScale}px` : length;
}

/** A browser has no system text size, so this rewrites the style rules that react-native-web generates. */
export function simulateTextScale(textScale: number): void {
  const scaledRules = new WeakSet<CSSRule>();

  function scaleRules(rules: CSSRuleList): void {
    for (const rule of rules) {
      if (rule instanceof CSSGroupingRule) scaleRules(rule.cssRules);
      if (!(rule instanceof CSSStyleRule) || scaledRules.has(rule)) continue;
      scaledRules.add(rule);
      rule.style.fontSize = scaleLength(rule.style.fontSize, textScale, TYPOGRAPHY.title.fontSize);
      rule.style.lineHeight = scaleLength(rule.style.lineHeight, textScale, TYPOGRAPHY.title.lineHeight);
    }
  }

  // The tab labels do not scale on a phone either.
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style>[role=tab] > :last-child { zoom: ${1 / textScale} }</style>`,
  );
  Dimensions.get('window').fontScale = textScale;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = textScale;
  });
  const observer = new MutationObserver(() =>
    [...document.styleSheets].forEach((sheet) => scaleRules(sheet.cssRules)),
  );
  observer.observe(document.body, { childList: true, subtree: true });
}
