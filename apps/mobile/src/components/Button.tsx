import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const COMPACT_HEIGHT = 36;

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  /** `link` is `plain` with smaller text. */
  variant?: 'filled' | 'outlined' | 'plain' | 'link';
  color?: ColorName;
  size?: 'regular' | 'compact';
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  size = 'regular',
  color = variant === 'filled' ? 'onPrimary' : 'primary',
  maxFontSizeMultiplier,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const isProminent = variant === 'filled' && size === 'regular';
  const textVariant = variant === 'link' ? 'secondaryStrong' : 'label';

  return (
    <Touchable
      hitSlop={size === 'compact' ? (MIN_TOUCH_SIZE - COMPACT_HEIGHT) / 2 : undefined}
      {...props}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {icon && <Icon icon={icon} size={isProminent ? 20 : 17} color={color} />}
      <Text
        variant={isProminent ? 'name' : textVariant}
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  regular: {
    minHeight: 52,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  compact: {
    minHeight: COMPACT_HEIGHT,
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.compact,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { paddingHorizontal: 0 },
  link: { paddingHorizontal: 0 },
  label: { textAlign: 'center' },
}));
