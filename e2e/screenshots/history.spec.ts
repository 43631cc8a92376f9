import type { Search } from '../pages/PlanScreen';
import { formatInstant } from '../support/environment';
import { COMBINED_ROUTE, HIGH_SPEED_ROUTE, LONG_NAME_ROUTE } from '../support/sampleRoutes';
import { CHIAYI, HUALIEN, RUIFANG, TAIPEI, ZHONGLI } from '../support/stations';
import { test } from './fixtures';

const SEARCHES_BY_TIME: Record<string, Search> = {
  '07:00': { from: RUIFANG, to: TAIPEI },
  '07:10': { from: ZHONGLI, to: TAIPEI },
  '07:30': HIGH_SPEED_ROUTE,
  '08:20': { from: HUALIEN, to: CHIAYI },
  '08:45': LONG_NAME_ROUTE,
  '09:00': COMBINED_ROUTE,
};

test('History and pinned routes', async ({ app, page, t, captureState }) => {
  await app.launch({ now: formatInstant('07:00') });
  await app.openTab('History');
  await captureState('history-first-launch', app.getHeading(t('history.empty.title')));

  for (const [time, search] of Object.entries(SEARCHES_BY_TIME)) {
    await app.setClock(time);
    await app.openTab('Plan');
    await app.plan.runSearch(search);
  }
  await app.openTab('History');
  await app.history.pinEntry(ZHONGLI, TAIPEI);
  await app.history.pinEntry(RUIFANG, TAIPEI);
  await app.launch();
  await captureState('plan-pinned', app.getJourneyCard(RUIFANG, TAIPEI).filter({ hasText: ':' }));

  await app.openTab('History');
  await captureState('history-filled', app.history.entries);

  await app.swipeLeft(app.getJourneyCard(RUIFANG, TAIPEI));
  await captureState('history-swiped', app.getDeleteButton(RUIFANG, TAIPEI));

  await app.getButton(t('history.clearAll')).click();
  await captureState('history-clear-dialog', page.getByRole('alertdialog'));
});

test('History after a station closes', async ({ app, api, t, captureState }) => {
  const replaceId = (id: string) => (id === ZHONGLI.id ? 'TRA-9999' : id);
  await app.launch();
  await app.plan.runSearch({ from: ZHONGLI, to: TAIPEI });
  await api.editTimetable(({ stations, lines }) => ({
    stations: stations.map((station) => ({ ...station, id: replaceId(station.id) })),
    lines: lines.map((line) => ({ ...line, stationIds: line.stationIds.map(replaceId) })),
  }));
  await app.updateTimetable();
  await app.launch();
  await app.openTab('History');
  await captureState('history-unknown-station', app.getText(t('plan.error.unknownStation')));
});
