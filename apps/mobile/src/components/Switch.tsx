import type { ReactNode } from 'react';

import { useServices } from '../services';
import { useTheme } from '../theme';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const { Switch: NativeSwitch } = useServices();
  return (
    <NativeSwitch
      // The native switch ignores aria-label.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ false: colors.border, true: colors.primary }}
      thumbColor={colors.onActiveTrip}
      ios_backgroundColor={colors.border}
    />
  );
}
