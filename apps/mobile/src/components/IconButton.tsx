import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createStyles, MIN_TOUCH_SIZE, RADIUS, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isOutlined?: boolean;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'primary',
  isOutlined = false,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, isOutlined && styles.outlined, style]}
    >
      <Icon icon={icon} size={21} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
