import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pickStation, pressControl } from '../../../testing/appDriver';
import { NANGANG, RUIFANG, SHALUN, TAINAN, TAOYUAN } from '../../../testing/testNetwork';
import * as stationDescription from './describeStation';
import { recordRecentStations } from './recentStations';

function listStationNames() {
  return screen
    .queryAllByRole('button', { name: /^(TRA|HSR) \w+,/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function openPicker() {
  await launchApp();
  await pressControl(/^From:/);
}

describe('Station Picker', () => {
  it('returns the pressed station to Plan', async () => {
    await launchApp();

    await pickStation(/^To:/, 'HSR Tainan');

    expect(screen.getByRole('button', { name: 'To: HSR Tainan' })).toBeOnTheScreen();
  });

  it('lists the five most recent stations above the lines', async () => {
    recordRecentStations([SHALUN, TAINAN, TAOYUAN, RUIFANG, NANGANG]);
    await launchApp();
    await pickStation(/^From:/, 'TRA Zhongli');

    await pressControl(/^To:/);

    const recentNames = ['TRA Zhongli', 'TRA Shalun', 'TRA Tainan', 'TRA Taoyuan', 'TRA Ruifang'];
    const firstLineNames = ['TRA Ruifang', 'TRA Nangang'];
    expect(listStationNames().slice(0, 7)).toEqual([...recentNames, ...firstLineNames]);
  });

  it('labels a high-speed station apart from its namesake', async () => {
    await openPicker();

    await enterText('Search stations', '台南');

    expect(screen.getByRole('button', { name: /^HSR Tainan,/ })).toHaveTextContent(
      /11\.0 km from TRA Tainan · next to Shalun/,
    );
  });

  it('never writes text back to the field, which would break a composition', async () => {
    await openPicker();

    await enterText('Search stations', '台ㄋ');

    expect(screen.getByLabelText('Search stations')).not.toHaveProp('value');
  });

  it('does not render a row again when a keystroke keeps it listed', async () => {
    const describeStation = jest.spyOn(stationDescription, 'describeStation');
    await openPicker();

    await enterText('Search stations', 'r');
    await enterText('Search stations', 'ru');

    const rowRenders = describeStation.mock.calls.filter(([, , station]) => station.id === RUIFANG);
    expect(rowRenders).toHaveLength(1);
  });

  it('says when no station matches', async () => {
    await openPicker();

    await enterText('Search stations', 'Tokyo');

    expect(screen.getByRole('heading', { name: 'No such station' })).toBeOnTheScreen();
  });

  it('lists every station again when the search is cleared', async () => {
    await openPicker();
    const allNames = listStationNames();
    await enterText('Search stations', 'Ruifang');

    await pressControl('Clear search');

    expect(listStationNames()).toEqual(allNames);
  });
});
