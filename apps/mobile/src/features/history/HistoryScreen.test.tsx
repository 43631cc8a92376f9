import { screen } from '@testing-library/react-native';

import {
  answerConfirmation,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  resumeApp,
} from '../../../testing/appDriver';
import { buildSearch, REMOVED_STATION } from '../../../testing/buildSearch';
import { createTestServices, setClock } from '../../../testing/createTestServices';
import { rejectWritesAfter } from '../../../testing/storageFaults';
import { NANGANG, RUIFANG, TAOYUAN, TOMORROW, ZHONGLI } from '../../../testing/testNetwork';
import { recordSearch } from './historyStore';

/** Oldest first. */
const SEARCHES = [buildSearch(), buildSearch(ZHONGLI, RUIFANG), buildSearch(NANGANG, TAOYUAN)];

async function openHistory(searches = SEARCHES) {
  const services = createTestServices();
  for (const [index, search] of searches.entries()) {
    setClock(`08:0${index}`);
    await recordSearch(services, search);
  }
  await launchApp(services);
  await openTab('History');
  return services;
}

function listEntryNames() {
  return screen.queryAllByText(/→/).map((text) => text.props.children);
}

describe('History', () => {
  it('lists a pinned entry on top, then the newest first', async () => {
    await openHistory();

    await pressControl('Pin Ruifang → Tainan');

    expect(listEntryNames()).toEqual([
      'Ruifang → Tainan',
      'Nangang → Taoyuan',
      'Zhongli → Ruifang',
    ]);
  });

  it('tells the rider when a pin cannot be stored', async () => {
    await openHistory();
    rejectWritesAfter(0);

    await pressControl('Pin Ruifang → Tainan');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  it('runs an entry again for today at the current time', async () => {
    await openHistory();
    await resumeApp('07:15', TOMORROW);

    await pressControl(/^Ruifang → Tainan/);

    expect(screen.getByText('Sat 9 Jan · from 07:15')).toBeOnTheScreen();
  });

  it('runs an entry reversed', async () => {
    await openHistory();

    await pressControl('Search the return, Ruifang → Zhongli');

    expect(screen.getByRole('heading', { name: 'Ruifang → Zhongli' })).toBeOnTheScreen();
  });

  it('keeps an entry deleted across a restart', async () => {
    const services = await openHistory();

    await pressControl('Delete Zhongli → Ruifang');
    await restartApp(services);
    await openTab('History');

    expect(listEntryNames()).toEqual(['Nangang → Taoyuan', 'Ruifang → Tainan']);
  });

  it.each([
    [0, 'Clear all'],
    [3, 'Cancel'],
  ])('has %i entries after "%s" in the confirmation to clear it', async (entryCount, answer) => {
    await openHistory();

    await pressControl('Clear all');
    await answerConfirmation('Clear all history?', answer);

    expect(listEntryNames()).toHaveLength(entryCount);
  });

  it('says that a station no longer exists instead of running its entry', async () => {
    await openHistory([{ ...buildSearch(), to: REMOVED_STATION }]);

    await pressControl(/^Ruifang → Fangye/);

    expect(screen.getByRole('button', { name: /^Ruifang → Fangye/ })).toHaveTextContent(
      /no longer exists/,
    );
  });
});
