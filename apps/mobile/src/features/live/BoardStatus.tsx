import { toTaiwanTime, type Operator } from '@twinrail/planner';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Row, Text } from '../../components';
import { useLocale } from '../../i18n';
import { createStyles, RADIUS } from '../../theme';
import type { BoardSource } from './useBoard';

interface BoardStatusProps {
  source: BoardSource;
  operator: Operator;
}

function SourceLabel({ source, operator }: BoardStatusProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  if (source.kind === 'scheduled') return <Badge icon={CloudOff} label={t('live.noLiveData')} />;

  const isLive = source.kind === 'live' && operator === 'TRA';
  const pendingLabel = t(operator === 'HSR' ? 'live.noHighSpeedDelays' : 'live.connecting');
  return (
    <Row>
      <View style={[styles.dot, isLive && styles.liveDot]} />
      <Text variant="secondary" color="textMuted">
        {isLive ? t('live.updatedAt', { time: toTaiwanTime(source.updatedAt) }) : pendingLabel}
      </Text>
    </Row>
  );
}

export function BoardStatus(props: BoardStatusProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row wrap justify="space-between" style={useStyles().status}>
      <SourceLabel {...props} />
      <Text variant="secondary" color="textMuted">
        {t('live.window')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  status: { minHeight: 22 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.textMuted },
  liveDot: { backgroundColor: colors.success },
}));
