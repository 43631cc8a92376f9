import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckboxRow({ label, isChecked, onPress }: CheckboxRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={label}
      onPress={onPress}
      leading={
        <View style={[styles.box, isChecked && styles.checked]}>
          {isChecked && <Icon icon={Check} size={17} color="onPrimary" />}
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMuted,
    borderRadius: RADIUS.badge,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
