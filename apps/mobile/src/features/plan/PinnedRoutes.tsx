import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { CardSegment, Column, SectionTitle } from '../../components';
import { useLocale } from '../../i18n';
import { sortByLastUse } from '../history/historyEntry';
import { useHistoryStore } from '../history/historyStore';
import { useTimetable } from '../timetable/timetableStore';
import { NetworkCard } from './NetworkCard';
import { PinnedRouteRow } from './PinnedRouteRow';
import { useNextRoutes } from './useNextRoutes';

export function PinnedRoutes(): ReactNode {
  const { t } = useLocale();
  const isLoaded = useHistoryStore((state) => state.status === 'ready');
  const entries = useHistoryStore(
    useShallow(({ records }) => sortByLastUse(records.filter((entry) => entry.pinned))),
  );
  const nextRoutes = useNextRoutes(entries);
  const timetable = useTimetable();
  if (!isLoaded) return null;
  if (entries.length === 0) return timetable && <NetworkCard timetable={timetable} />;

  return (
    <Column gap="sm">
      <SectionTitle>{t('plan.pinned.title')}</SectionTitle>
      <View>
        {entries.map((entry, index) => (
          <CardSegment key={entry.id} index={index} count={entries.length}>
            <PinnedRouteRow entry={entry} nextRoute={nextRoutes[entry.id]} />
          </CardSegment>
        ))}
      </View>
    </Column>
  );
}
