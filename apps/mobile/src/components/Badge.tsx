import type { Operator } from '@twinrail/planner';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale, type TrainLabel } from '../i18n';
import { RADIUS, useTheme, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export const TONES = {
  highSpeed: { background: 'highSpeed', foreground: 'onPrimary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  info: { background: 'primaryMuted', foreground: 'primary' },
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  success: { background: 'successMuted', foreground: 'success' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const OPERATOR_TONES: Record<Operator, Tone> = { TRA: 'info', HSR: 'highSpeed' };

export function OperatorBadge({ operator }: { operator: Operator }): ReactNode {
  const { t } = useLocale();
  return <Badge label={t(`rail.operator.${operator}`)} tone={OPERATOR_TONES[operator]} />;
}

interface TrainBadgeProps {
  train: TrainLabel;
  showsType?: boolean;
  isMuted?: boolean;
}

export function TrainBadge({
  train,
  showsType = false,
  isMuted = false,
}: TrainBadgeProps): ReactNode {
  const { formatTrain, formatTrainWithType } = useLocale();
  const tone = train.trainType?.category === 'express' ? 'primary' : OPERATOR_TONES[train.operator];
  return (
    <Badge
      label={showsType ? formatTrainWithType(train) : formatTrain(train)}
      tone={isMuted ? 'neutral' : tone}
    />
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: RADIUS.badge },
});
