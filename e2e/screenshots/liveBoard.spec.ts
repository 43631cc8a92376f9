import { SIGNAL_FAULT_ALERT } from '../support/ApiOverrides';
import { CHANG_JUNG, HSR_TAIPEI, TAIPEI, ZHONGLI } from '../support/stations';
import { test } from './fixtures';

const PROMPT_STATES = [
  { name: 'first-launch', location: 'undetermined', message: 'undetermined' },
  { name: 'locating', location: 'timeout', message: 'locating' },
  { name: 'permission-denied', location: 'denied', message: 'denied' },
  { name: 'location-error', location: 'unavailable', message: 'unavailable' },
  { name: 'abroad', location: 'abroad', message: 'tooFar' },
] as const;

test('Live Board without a station', async ({ app, t, captureState }) => {
  await app.launch({ api: 'offline' });
  await app.openTab('LiveBoard');
  await captureState('live-first-launch-offline', app.getHeading(t('timetable.connectOnce')));

  for (const { name, location, message } of PROMPT_STATES) {
    await app.launch({ api: 'ok', location });
    await app.openTab('LiveBoard');
    await captureState(`live-${name}`, app.getText(t(`live.location.${message}`)));
  }
});

test('Live Board with live data', async ({ app, api, t, captureState }) => {
  await app.launch();
  await app.openTab('LiveBoard');
  await app.liveBoard.chooseStation(ZHONGLI);
  await captureState('live-filled', app.liveBoard.liveTag);
  await captureState('live-cancelled', app.getText(t('delays.cancelled')));

  await app.liveBoard.chooseStation(CHANG_JUNG);
  await captureState('live-long-names', app.liveBoard.liveTag);

  await app.liveBoard.chooseStation(HSR_TAIPEI);
  await captureState('live-high-speed', app.getText(t('live.noHighSpeedDelays')));

  await api.setDelays({ alerts: [SIGNAL_FAULT_ALERT] });
  await app.launch();
  await app.openTab('LiveBoard');
  await app.liveBoard.chooseStation(TAIPEI);
  await app.liveBoard.liveTag.waitFor();
  await captureState('live-alert', app.getText(SIGNAL_FAULT_ALERT.title));
});

test('Live Board without live data', async ({ app, t, captureState }) => {
  await app.launch({ location: 'granted' });
  await app.plan.waitUntilLoaded();
  await app.setSwitches({ api: 'timeout' });
  await app.openTab('LiveBoard');
  await captureState('live-loading', app.getText(t('live.connecting')));

  await app.launch({ api: 'error' });
  await app.openTab('LiveBoard');
  await captureState('live-error', app.liveBoard.noLiveDataTag);

  await app.setSwitches({ api: 'offline' });
  await captureState('live-offline', app.liveBoard.noLiveDataTag);

  await app.setClock('02:00', '2027-01-09');
  await captureState('live-empty', app.getText(t('live.noTrains')));

  await app.setClock('09:00', '2027-03-01');
  await captureState('live-outdated', app.getHeading(t('live.outdated.title')));
});
