import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'onPress'> {
  title: string;
  subtitle?: string;
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a card. With `onPress` the whole row is one control. */
export function ListRow({
  title,
  subtitle,
  color,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );

  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
