import { formatInstant } from '../support/environment';
import {
  CHANG_JUNG,
  HSR_ZUOYING,
  RUIFANG,
  SCIENCE_MUSEUM,
  TAICHUNG,
  TAINAN,
} from '../support/stations';
import { test } from './fixtures';

test('Plan on first launch', async ({ app, t, captureState }) => {
  await app.launch({ api: 'timeout' });
  await captureState('plan-loading', app.getHeading(t('timetable.downloading')));

  await app.launch({ api: 'offline' });
  await captureState('plan-first-launch-offline', app.getText(t('timetable.failure.unreachable')));

  await app.launch({ api: 'error' });
  await captureState('plan-first-launch-error', app.getText(t('timetable.failure.refused')));

  await app.launch({ api: 'ok' });
  await app.plan.waitUntilLoaded();
  await captureState('plan-first-launch', app.plan.fromButton);

  await app.plan.searchButton.click();
  await captureState('plan-invalid', app.getText(t('plan.error.fromMissing')));
});

test('Plan with a search', async ({ app, page, t, captureState }) => {
  await app.launch();
  await app.plan.fillForm({ from: RUIFANG, to: TAINAN });
  await captureState('plan-filled', app.plan.fromButton);

  await app.getValueButton(t('plan.date')).click();
  await captureState('plan-date-picker', page.getByRole('dialog'));

  await app.launch({ api: 'offline', now: formatInstant('09:00', '2027-01-11') });
  await captureState('plan-offline', app.getText(t('timetable.offline')));

  await app.launch({ api: 'error' });
  await captureState('plan-update-error', app.getText(t('timetable.notUpdated')));

  await app.launch({ api: 'ok' });
  await app.plan.fillForm({
    from: CHANG_JUNG,
    to: SCIENCE_MUSEUM,
    via: HSR_ZUOYING,
    timeMode: 'arrival',
  });
  await captureState('plan-long-names', app.plan.fromButton);
});

test('Station Picker', async ({ app, t, captureState }) => {
  const searchField = app.getTextbox(t('stations.searchLabel'));
  await app.launch();
  await app.plan.waitUntilLoaded();
  await app.plan.fromButton.click();
  await captureState('stations-first-launch', app.getHeading(t('rail.operatorName.HSR')));

  await searchField.fill(app.locale.formatName(TAICHUNG));
  await captureState('stations-filled', app.getStationRow(TAICHUNG));

  await searchField.fill('xyzzy');
  await captureState('stations-empty', app.getHeading(t('stations.noMatch.title')));

  await app.pickStation(RUIFANG);
  await app.plan.fillForm({ from: CHANG_JUNG, to: SCIENCE_MUSEUM });
  await app.plan.toButton.click();
  await captureState('stations-recent-long-names', app.getHeading(t('stations.recent')));
});

test('Options and Settings', async ({ app, page, t, captureState }) => {
  await app.launch();
  await app.plan.waitUntilLoaded();
  await app.options.openSheet();
  await captureState('options-first-launch', app.options.icCardSwitch);

  await app.options.getModeCheckbox('HSR').click();
  await app.options.getModeCheckbox('TRA').click();
  await captureState('options-invalid', app.getText(t('options.modeRequired')));

  await app.getButton(t('options.settings')).click();
  await captureState('settings-filled', app.getHeading(t('settings.language.title')));

  await app.setSwitches({ api: 'error' });
  await app.getButton(t('settings.timetable.refresh')).click();
  await captureState('settings-update-error', page.getByRole('alert'));

  const version = app.getText(new RegExp(t('settings.version', { version: '\\d' })));
  await version.scrollIntoViewIfNeeded();
  await captureState('settings-about', version);
});

test.describe('abroad', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('Plan in another time zone', async ({ app, t, captureState }) => {
    await app.launch();
    await app.plan.fillForm({ from: RUIFANG, to: TAINAN });
    await captureState('plan-other-time-zone', app.getText(t('common.taiwanTime')));
  });
});
