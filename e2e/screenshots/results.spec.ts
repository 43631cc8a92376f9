import { SIGNAL_FAULT_ALERT } from '../support/ApiOverrides';
import { formatInstant } from '../support/environment';
import { COMBINED_ROUTE, HIGH_SPEED_ROUTE } from '../support/sampleRoutes';
import {
  CHANG_JUNG,
  CHECHENG,
  CHIAYI,
  HUALIEN,
  JINGTONG,
  SCIENCE_MUSEUM,
  TAIPEI,
  TAOYUAN,
  ZHONGLI,
} from '../support/stations';
import { test } from './fixtures';

test('Results', async ({ app, t, captureState }) => {
  await app.launch();
  await app.plan.runSearch(COMBINED_ROUTE);
  await captureState('results-filled', app.results.cards);

  await app.results.sortButton.click();
  await captureState('results-sort-sheet', app.getRadio(t('results.sortOrder.fare')));

  await app.getRadio(t('results.sortOrder.fare')).click();
  await app.setSwitches({ api: 'offline' });
  await captureState('results-offline', app.getText(t('timetable.offline')));
});

test('Results with notices', async ({ app, t, captureState }) => {
  await app.launch();
  await app.plan.runSearch({ from: CHANG_JUNG, to: SCIENCE_MUSEUM });
  await captureState('results-long-names', app.results.cards);

  await app.goBack();
  await app.options.changeOption(app.options.icCardSwitch);
  await app.options.changeOption(app.options.getExtraTransferRadio(10));
  await app.plan.runSearch({ from: TAOYUAN, to: CHIAYI });
  await captureState(
    'results-options-and-nearby',
    app.getButton(t('results.nearbyHighSpeed.toId')),
  );
});

test('Results late at night', async ({ app, t, captureState }) => {
  await app.launch({ now: formatInstant('22:30') });
  await app.plan.runSearch({ from: TAIPEI, to: ZHONGLI });
  await captureState('results-last-train', app.getText(t('results.tag.last')));

  await app.getButton(t('results.more.title')).click();
  await captureState('results-more-routes', app.getHeading(t('results.more.title')));
});

test('Results by arrival time', async ({ app, captureState }) => {
  await app.launch();
  await app.plan.runSearch({ ...HIGH_SPEED_ROUTE, timeMode: 'arrival', time: '13:00' });
  await captureState('results-arrive-by', app.results.cards.last());
});

test('Results during a disruption', async ({ app, api, t, captureState }) => {
  await api.setDelays({
    trains: { 551: { delayMinutes: 12 }, 105: { isCancelled: true } },
    alerts: [SIGNAL_FAULT_ALERT],
  });
  await app.launch();
  await app.plan.runSearch(COMBINED_ROUTE);
  await captureState('results-disrupted', app.getText(SIGNAL_FAULT_ALERT.title));
  await captureState('results-cancelled', app.getText(t('delays.cancelled')));

  await app.getButton(t('delays.alert.details')).click();
  await captureState('results-alert-sheet', app.getText(SIGNAL_FAULT_ALERT.description));
});

test('Results from an incomplete timetable', async ({ app, api, t, captureState }) => {
  // TRA's dates end on 20 January, and HSR's on 13 January.
  const dayCounts = { TRA: 14, HSR: 7 };
  await api.editTimetable(({ operators, trains, fares }) => ({
    operators: operators.map((operator) => ({
      ...operator,
      coveredDates: operator.coveredDates.slice(0, dayCounts[operator.id]),
    })),
    trains: trains.map((train) => ({
      ...train,
      dayOffsets: train.dayOffsets.filter((offset) => offset < dayCounts[train.operator]),
    })),
    fares: fares.filter((fare) => fare.type !== 'Chu-Kuang'),
  }));
  await app.launch();
  await app.plan.runSearch(COMBINED_ROUTE);
  await captureState('results-fare-unavailable', app.getText(t('rail.fareUnavailable')));

  await app.goBack();
  await app.plan.runSearch({ ...COMBINED_ROUTE, date: '2027-01-15' });
  const notice = t('results.partlyPublished', { operator: t('rail.operator.HSR') });
  await captureState('results-partly-published', app.getText(notice));

  await app.goBack();
  await app.plan.runSearch({ ...COMBINED_ROUTE, date: '2027-01-29' });
  await captureState('results-empty-date', app.results.getEmptyHeading('dateNotPublished'));
});

test('Results that the search leaves empty', async ({ app, t, captureState }) => {
  await app.launch();
  await app.plan.runSearch({ from: CHECHENG, to: JINGTONG });
  await captureState('results-empty-transfers', app.results.getEmptyHeading('tooManyTransfers'));

  await app.goBack();
  await app.plan.runSearch({ ...HIGH_SPEED_ROUTE, time: '23:00' });
  await captureState('results-empty-night', app.results.getEmptyHeading('noMoreTrains'));

  await app.goBack();
  await app.plan.runSearch({ ...COMBINED_ROUTE, timeMode: 'arrival', time: '09:30' });
  const title = t('results.empty.outsideWindow.titleForArrival', { time: '09:30' });
  await captureState('results-empty-window', app.getHeading(title));
});

test('Results that a restriction leaves empty', async ({ app, t, captureState }) => {
  await app.launch();
  await app.plan.runSearch({ from: JINGTONG, to: CHECHENG, via: TAIPEI });
  await captureState('results-empty-via', app.results.getEmptyHeading('nothingThroughVia'));

  await app.goBack();
  await app.getButton(t('plan.removeVia')).click();
  await app.options.changeOption(app.options.icCardSwitch);
  await app.plan.runSearch({ from: TAIPEI, to: HUALIEN, time: '20:30' });
  await captureState('results-empty-options', app.results.getEmptyHeading('excludedByOptions'));

  await app.goBack();
  await app.options.changeOption(app.options.getModeCheckbox('TRA'));
  await app.plan.runSearch({ from: CHANG_JUNG, to: TAIPEI });
  await captureState('results-empty-mode', app.results.getEmptyHeading('stationNotServed'));
});
