import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, useTheme } from '../theme';
import { TONES } from './Badge';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

interface NoticeProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: 'neutral' | 'info' | 'danger';
  action?: Action;
}

export function Notice({ icon, title, message, tone = 'neutral', action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <Row
      wrap
      lineGap={0}
      justify="flex-end"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Row
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        align="flex-start"
        style={styles.content}
      >
        <Icon icon={icon} size={17} color={foreground} />
        <Column fill>
          {title !== undefined && (
            <Text variant="secondaryStrong" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        </Column>
      </Row>
      {action && <Button variant="link" size="compact" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.compact },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingVertical: 9 },
});
