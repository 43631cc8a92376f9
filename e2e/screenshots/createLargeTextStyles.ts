import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../support/appModules';

/** The tab bar, the stack header and the tab titles, which set `maxFontSizeMultiplier`. */
const CAPPED_SELECTORS = [
  '[role="tablist"]',
  'div:has(> div > [aria-label$="back"])',
  `[style*="font-size: ${TYPOGRAPHY.title.fontSize}px"]`,
];

function createScalingRule(property: string, pixels: number): string {
  return `[style*="${property}: ${pixels}px"] {
    ${property}: calc(${pixels}px * var(--font-scale)) !important;
  }`;
}

/** Approximates a phone's text size setting, which react-native-web does not implement. */
export function createLargeTextStyles(fontScale: number): string {
  return [
    `:root { --font-scale: ${fontScale}; }`,
    `${CAPPED_SELECTORS.join()} { --font-scale: ${Math.min(fontScale, MAX_BAR_FONT_SCALE)}; }`,
    `input, textarea { font-size: ${TYPOGRAPHY.input.fontSize * fontScale}px !important; }`,
    ...Object.values(TYPOGRAPHY).flatMap((style) => [
      createScalingRule('font-size', style.fontSize),
      'lineHeight' in style ? createScalingRule('line-height', style.lineHeight) : '',
    ]),
  ].join('\n');
}
