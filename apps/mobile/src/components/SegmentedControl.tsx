import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  formatSpokenValue?: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  formatValue,
  formatSpokenValue = formatValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatSpokenValue(value)}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textMuted'}>
              {formatValue(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.14)' },
}));
