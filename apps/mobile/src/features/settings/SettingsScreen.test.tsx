import { screen } from '@testing-library/react-native';

import {
  changeSwitches,
  launchApp,
  pressControl,
  restartApp,
  resumeApp,
} from '../../../testing/appDriver';
import { COLORS } from '../../theme';

async function openSettings() {
  const services = await launchApp();
  await pressControl(/^Options/);
  await pressControl('Language, appearance and about');
  return services;
}

describe('Settings', () => {
  it('changes the language at once', async () => {
    await openSettings();

    await pressControl('繁體中文', 'radio');

    expect(screen.getByRole('button', { name: '更新時刻表' })).toBeOnTheScreen();
  });

  it('keeps the chosen appearance across a restart', async () => {
    const services = await openSettings();

    await pressControl('Dark', 'radio');
    await restartApp(services);

    expect(screen.getByText('Now')).toHaveStyle({ color: COLORS.dark.text });
  });

  it('applies the chosen appearance to native controls', async () => {
    const setNativeColorScheme = jest.spyOn(await openSettings(), 'setNativeColorScheme');

    await pressControl('Dark', 'radio');

    expect(setNativeColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('confirms a timetable update, with its time', async () => {
    await openSettings();
    await resumeApp('10:15');

    await pressControl('Update timetable');

    expect(screen.getByLabelText('Last checked: Fri 8 Jan 10:15')).toBeOnTheScreen();
    expect(screen.getByText('Your timetable is up to date')).toBeOnTheScreen();
  });

  it('says why a timetable update failed', async () => {
    await openSettings();
    await changeSwitches({ api: 'error' });

    await pressControl('Update timetable');

    expect(screen.getByRole('alert')).toHaveTextContent(/The server is busy/);
    expect(screen.queryByText('Your timetable is up to date')).not.toBeOnTheScreen();
  });
});
