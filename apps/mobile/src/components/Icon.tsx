import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textMuted',
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
});
