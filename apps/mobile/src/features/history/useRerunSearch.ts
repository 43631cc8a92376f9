import { findQueryError } from '@twinrail/planner';

import { showToast } from '../../components';
import { useLocale } from '../../i18n';
import { getStationIds } from '../results/createQuery';
import { useRunSearch } from '../results/useRunSearch';
import { useTimetable } from '../timetable/timetableStore';
import { reverseSearch, type HistoryEntry, type Search } from './historyEntry';

interface RerunActions {
  /** Why the current timetable cannot run the entry, if it cannot. */
  errorMessage: string | undefined;
  rerunSearch: () => void;
  rerunReversedSearch: () => void;
}

/** Runs a History entry again, for today at the current time. */
export function useRerunSearch(entry: HistoryEntry): RerunActions {
  const { t } = useLocale();
  const timetable = useTimetable();
  const runSearch = useRunSearch();
  const error = timetable && findQueryError(timetable, getStationIds(entry));
  const errorMessage = error ? t(`plan.error.${error}`) : undefined;

  function runIfValid(search: Search): void {
    if (errorMessage === undefined) runSearch(search);
    else showToast('error', errorMessage);
  }

  return {
    errorMessage,
    rerunSearch: () => runIfValid(entry),
    rerunReversedSearch: () => runIfValid(reverseSearch(entry)),
  };
}
