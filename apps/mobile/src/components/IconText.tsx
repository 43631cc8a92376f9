import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface IconTextProps {
  icon: LucideIcon;
  color?: ColorName;
  children: string;
}

/** A line of secondary text behind a small icon. */
export function IconText({ icon, color = 'textMuted', children }: IconTextProps): ReactNode {
  return (
    <Row gap={6} style={styles.row}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="secondary" color={color}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1 } });
