import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme';

/** The content style of a scrolling tab. */
export const TAB_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  paddingTop: SPACING.xs,
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.lg,
};

/** The content style of a scrolling stack screen, whose end stays clear of the home indicator. */
export function useStackContentStyle(): StyleProp<ViewStyle> {
  return [TAB_CONTENT_STYLE, { paddingBottom: useSafeAreaInsets().bottom + SPACING.lg }];
}
