import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  IconButton,
  reportWrite,
  Row,
  SwipeToDelete,
  Text,
  Touchable,
  useDeleteAction,
} from '../../components';
import { joinDetails, useLocale } from '../../i18n';
import { useNow } from '../../services';
import { SPACING } from '../../theme';
import { describeUsage } from './describeUsage';
import type { HistoryEntry } from './historyEntry';
import { deleteHistoryEntries, setEntryPinned } from './historyStore';
import { useRerunSearch } from './useRerunSearch';

export const HistoryRow = memo(function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const locale = useLocale();
  const { t, formatEndpoints, formatModes, formatStation } = locale;
  const now = useNow();
  const { errorMessage, rerunSearch, rerunReversedSearch } = useRerunSearch(entry);

  const name = formatEndpoints(entry.from, entry.to);
  const isValid = errorMessage === undefined;
  const details = joinDetails(
    entry.via && t('rail.via', { station: formatStation(entry.via) }),
    formatModes(entry.modes),
    describeUsage(locale, entry, now),
  );

  function deleteEntry(): void {
    void reportWrite(deleteHistoryEntries([entry]));
  }

  const deleteAction = useDeleteAction(deleteEntry);

  return (
    <SwipeToDelete name={name} onDelete={deleteEntry}>
      <Row gap={0} style={styles.row}>
        <Touchable {...deleteAction} onPress={rerunSearch} style={styles.summary}>
          <Text variant="name" color={isValid ? 'text' : 'textMuted'}>
            {name}
          </Text>
          <Text variant="secondary" color={isValid ? 'textMuted' : 'danger'}>
            {errorMessage ?? details}
          </Text>
        </Touchable>
        <IconButton
          icon={ArrowLeftRight}
          color="textMuted"
          label={t('history.searchReversed', { name: formatEndpoints(entry.to, entry.from) })}
          onPress={rerunReversedSearch}
        />
        <IconButton
          icon={Pin}
          color={entry.pinned ? 'highSpeed' : 'textMuted'}
          isFilled={entry.pinned}
          label={t(entry.pinned ? 'history.unpin' : 'history.pin', { name })}
          onPress={() => void reportWrite(setEntryPinned(entry, !entry.pinned))}
        />
      </Row>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.xs },
  summary: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
});
