import { screen } from '@testing-library/react-native';

import { setSwitches, useSwitches, type Switches } from '../../../dev/switches';
import {
  advanceTimers,
  changeSwitches,
  launchApp,
  openTab,
  pickStation,
  pressControl,
  restartApp,
  resumeApp,
} from '../../../testing/appDriver';
import { createTestServices } from '../../../testing/createTestServices';
import { POSITION_TIMEOUT_MS } from './locateStation';

async function openBoard(location: Switches['location'], services = createTestServices()) {
  setSwitches({ location });
  await launchApp(services);
  await openTab('Live Board');
  return services;
}

function getStationButton() {
  return screen.getByRole('button', { name: /^Change station/ });
}

describe('the station of the Live Board', () => {
  it('asks for no permission until the rider chooses to use their location', async () => {
    await openBoard('undetermined');
    expect(useSwitches.getState().location).toBe('undetermined');

    await pressControl('Use my location');

    expect(getStationButton()).toHaveAccessibleName('Change station: TRA Zhongli');
  });

  it.each([
    ['denied', /^Location is off/],
    ['timeout', /^Your location couldn’t be found/],
  ] as const)('prompts for a station when the location is %s', async (location, expectedText) => {
    await openBoard(location);

    await advanceTimers(POSITION_TIMEOUT_MS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['granted', 'Zhongli'],
    ['abroad', /^There is no station near you/],
  ] as const)('reads a location that is %s on return from settings', async (location, text) => {
    await openBoard('denied');

    await changeSwitches({ location });
    await resumeApp('09:01');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('remembers a picked station in preference to the nearest', async () => {
    const services = await openBoard('granted');
    await pickStation('Change station: TRA Zhongli', 'TRA Ruifang');

    await restartApp(services);
    await openTab('Live Board');

    expect(getStationButton()).toHaveAccessibleName('Change station: TRA Ruifang');
  });

  it('keeps the picked station when locating fails', async () => {
    await openBoard('unavailable');
    await pickStation('Choose a station', 'TRA Nangang');

    await pressControl('Use my location');

    expect(screen.getByText(/^Your location couldn’t be found/)).toBeOnTheScreen();
    expect(getStationButton()).toHaveAccessibleName('Change station: TRA Nangang');
  });

  it('reads no position when the app resumes on another tab', async () => {
    const services = createTestServices();
    const getPosition = jest.fn(services.location.getPosition);
    await openBoard('granted', { ...services, location: { ...services.location, getPosition } });
    await openTab('Plan');

    await resumeApp('10:00');

    expect(getPosition).toHaveBeenCalledTimes(1);
  });

  it('switches operator with one tap at a paired station', async () => {
    await openBoard('denied');
    await pickStation('Choose a station', 'TRA Nangang');

    await pressControl('Switch to HSR Nangang');

    expect(getStationButton()).toHaveAccessibleName('Change station: HSR Nangang');
  });
});
