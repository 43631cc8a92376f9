import { SIGNAL_FAULT_ALERT } from '../support/ApiOverrides';
import { COMBINED_ROUTE, LONG_NAME_ROUTE } from '../support/sampleRoutes';
import { RUIFANG } from '../support/stations';
import { test } from './fixtures';

test('Route Detail and Train Stops', async ({ app, t, captureState }) => {
  await app.launch();
  await app.openRoute(COMBINED_ROUTE);
  await captureState('route-filled', app.getText('09:26'));
  await captureState('route-last-leg', app.route.legs.last());

  await app.route.legs.first().click();
  await captureState('stops-filled', app.route.getMarkedStop('board'));

  await app.goBack();
  await app.route.saveTrip();
  await captureState('route-saved', app.getText(t('trips.saved')));
});

test('Route Detail with long names', async ({ app, t, captureState }) => {
  await app.launch();
  await app.openRoute(LONG_NAME_ROUTE);
  await captureState('route-long-names', app.route.legs);

  await app.route.saveTrip();
  await app.waitUntilToastHidden(t('trips.saved'));
  await app.route.legs.last().click();
  await captureState('stops-long-names', app.route.getMarkedStop('alight'));

  await app.route.alarmButtons.click();
  await captureState('alarm-long-names', app.alarm.setButton);
});

test('Route Detail during a disruption', async ({ app, api, t, captureState }) => {
  const platforms = [{ stationId: RUIFANG.id, platform: '2A' }];
  await api.setDelays({ trains: { 551: { delayMinutes: 12, platforms } } });
  await app.launch();
  await app.openRoute(COMBINED_ROUTE);
  await captureState('route-delayed', app.getText(t('route.problem.connectionAtRisk.title')));

  await app.route.legs.first().click();
  await captureState('stops-delayed', app.route.getMarkedStop('board'));

  await api.setDelays({ trains: { 551: { isCancelled: true } }, alerts: [SIGNAL_FAULT_ALERT] });
  await app.launch();
  await app.openRoute(COMBINED_ROUTE);
  await captureState('route-cancelled', app.getText(t('route.problem.cancelled.title')));

  await app.route.legs.first().click();
  await captureState('stops-cancelled', app.route.getMarkedStop('board'));
});

test('Alarm Setup', async ({ app, t, captureState }) => {
  await app.launch();
  await app.openRoute(COMBINED_ROUTE);
  await app.route.alarmButtons.nth(1).click();
  await app.waitUntilToastHidden(t('trips.saved'));
  await captureState('alarm-first-launch', app.alarm.setButton);

  await app.setSwitches({ alarms: 'notificationsDenied' });
  await app.alarm.setButton.click();
  await captureState('alarm-permission-denied', app.getText(t('alarms.notificationsDenied.title')));

  await app.setSwitches({ alarms: 'exactAlarmsDenied' });
  await app.alarm.setButton.click();
  await captureState('alarm-exact-denied', app.getText(t('alarms.exactAlarmsDenied.title')));

  await app.setSwitches({ alarms: 'granted' });
  await app.alarm.toggle.click();
  await captureState('alarm-set', app.getText(t('alarms.status.set', { time: '11:38' })));

  await app.setClock('11:23');
  await app.alarm.setAlarm(30);
  await captureState('alarm-too-late', app.getText(t('alarms.tooLate')));
});
