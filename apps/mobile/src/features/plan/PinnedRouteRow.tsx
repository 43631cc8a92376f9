import { countMinutesBetween, toTaiwanTime, type Route } from '@twinrail/planner';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable, TrainBadge } from '../../components';
import { getFirstLeg } from '../../domain/journey';
import { useLocale } from '../../i18n';
import { useNow } from '../../services';
import { SPACING } from '../../theme';
import type { HistoryEntry } from '../history/historyEntry';
import { useRerunSearch } from '../history/useRerunSearch';

interface PinnedRouteRowProps {
  entry: HistoryEntry;
  /** Undefined until computed. */
  nextRoute: Route | null | undefined;
}

export function PinnedRouteRow({ entry, nextRoute }: PinnedRouteRowProps): ReactNode {
  const { t, formatEndpoints, formatCountdown, formatStation } = useLocale();
  const now = useNow();
  const { errorMessage, rerunSearch } = useRerunSearch(entry);
  // After a resume the previous result can have left before the new one is computed.
  const route = nextRoute && nextRoute.depAt >= now ? nextRoute : undefined;

  return (
    <Touchable onPress={rerunSearch} style={styles.row}>
      <Row wrap justify="space-between">
        <Text variant="name">{formatEndpoints(entry.from, entry.to)}</Text>
        {route && <Text variant="heading">{toTaiwanTime(route.depAt)}</Text>}
      </Row>
      {route ? (
        <Row wrap justify="space-between">
          <Row wrap>
            <TrainBadge train={getFirstLeg(route)} />
            {entry.via && (
              <Text variant="secondary" color="textMuted">
                {t('rail.via', { station: formatStation(entry.via) })}
              </Text>
            )}
          </Row>
          <Text variant="secondary" color="textMuted">
            {formatCountdown(countMinutesBetween(now, route.depAt))}
          </Text>
        </Row>
      ) : (
        <Text variant="secondary" color={errorMessage === undefined ? 'textMuted' : 'danger'}>
          {errorMessage ?? t(nextRoute === null ? 'plan.pinned.noRoute' : 'plan.pinned.searching')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 74,
    gap: 2,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
