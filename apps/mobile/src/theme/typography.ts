import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  display: { fontSize: 44, lineHeight: 50, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  time: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  name: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  input: { fontSize: 17, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tab: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
