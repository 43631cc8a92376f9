import { useShallow } from 'zustand/react/shallow';

import { reportWrite } from '../../components';
import { useStackNavigation } from '../../navigation';
import { useServices } from '../../services';
import type { Search } from '../history/historyEntry';
import { recordSearch } from '../history/historyStore';
import { useSettingsStore } from '../settings/settingsStore';
import { recordRecentStations } from '../stations/recentStations';
import { createQuery, type SearchOptions } from './createQuery';
import { DEPART_NOW, type Schedule } from './schedule';

export function useSearchOptions(): SearchOptions {
  return useSettingsStore(
    useShallow(({ icCardOnly, extraTransferMinutes }) => ({ icCardOnly, extraTransferMinutes })),
  );
}

/** Returns a function that opens Results and records the search in History. */
export function useRunSearch(): (search: Search, schedule?: Schedule) => void {
  const navigation = useStackNavigation();
  const services = useServices();
  const options = useSearchOptions();

  return (search, schedule = DEPART_NOW) => {
    // The second tap of a double tap arrives after Results has taken the focus.
    if (!navigation.isFocused()) return;

    navigation.navigate('Results', {
      query: createQuery(search, options, schedule, services.clock.now()),
    });
    recordRecentStations([search.from.id, search.to.id]);
    void reportWrite(recordSearch(services, search));
  };
}
