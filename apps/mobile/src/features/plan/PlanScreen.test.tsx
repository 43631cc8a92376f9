import { fireEvent, render, screen } from '@testing-library/react-native';

import { DevApp } from '../../../dev/DevApp';
import {
  advanceTimers,
  launchApp,
  pickStation,
  pressControl,
  restartApp,
  resumeApp,
  waitUntilIdle,
} from '../../../testing/appDriver';
import { buildSearch, REMOVED_STATION } from '../../../testing/buildSearch';
import { createTestServices } from '../../../testing/createTestServices';
import { listRouteCards } from '../../../testing/resultsDriver';
import { getInstant, HSR_TAINAN, RUIFANG, TOMORROW } from '../../../testing/testNetwork';
import { recordSearch, setEntryPinned, useHistoryStore } from '../history/historyStore';
import { loadCachedTimetable, refreshTimetable } from '../timetable/timetableStore';
import { updatePlanStations } from './planStore';

function launchWithStations({ from, to } = buildSearch()) {
  updatePlanStations({ from, to });
  return launchApp();
}

async function pinSearch(search = buildSearch()) {
  await recordSearch(createTestServices(), search);
  await setEntryPinned(useHistoryStore.getState().records[0], true);
}

async function launchWithPinnedSearch(search) {
  await pinSearch(search);
  await launchApp();
}

async function pickInstant(controlName, instant) {
  await pressControl(controlName);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', instant);
}

describe('Plan', () => {
  it('says what is missing when Search is pressed too soon', async () => {
    await launchApp();

    await pressControl('Search');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose where you’re leaving from.');
  });

  it('keeps swapped stations across a restart', async () => {
    const services = await launchWithStations();

    await pressControl('Swap From and To');
    await restartApp(services);

    expect(screen.getByRole('button', { name: 'From: Tainan' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To: Ruifang' })).toBeOnTheScreen();
  });

  it('searches through the via station', async () => {
    await launchWithStations(buildSearch(RUIFANG, HSR_TAINAN));

    await pickStation('Add a via station', 'TRA Nangang');
    await pressControl('Search');

    expect(screen.getByText('via Nangang')).toBeOnTheScreen();
  });

  it('reads "now" at the moment of the search', async () => {
    const { clock } = await launchWithStations();
    jest.spyOn(clock, 'now').mockReturnValue(getInstant('09:45'));

    await pressControl('Search');

    expect(listRouteCards()[0]).toHaveAccessibleName(/^departs 10:00/);
  });

  it('searches by the picked arrival date and time', async () => {
    await launchWithStations();

    await pressControl('Arrive by', 'radio');
    await pickInstant(/^Date:/, getInstant('00:00', TOMORROW));
    await pickInstant(/^Time:/, getInstant('13:30'));
    await pressControl('Search');

    expect(screen.getByText('Sat 9 Jan · arrive by 13:30')).toBeOnTheScreen();
  });

  it('returns to "Now" from an arrival time that the rider did not pick', async () => {
    await launchApp();

    await pressControl('Arrive by', 'radio');
    await pressControl('Depart at', 'radio');

    expect(screen.getByRole('button', { name: 'Time: Now' })).toBeOnTheScreen();
  });

  it('moves a picked date to today on a resume after 40 days', async () => {
    await launchApp();
    await pickInstant(/^Date:/, getInstant('09:00', TOMORROW));

    await resumeApp('09:00', '2027-02-17');

    expect(screen.getByRole('button', { name: 'Date: Today, Wed 17 Feb' })).toBeOnTheScreen();
  });

  it('notes Taiwan time only once the device is in another zone', async () => {
    const { clock } = await launchApp();
    expect(screen.queryByText(/Taiwan time/)).not.toBeOnTheScreen();

    jest.spyOn(clock, 'getUtcOffsetMinutes').mockReturnValue(-480);
    await resumeApp('09:01');

    expect(screen.getByText('All times are Taiwan time (UTC+8)')).toBeOnTheScreen();
  });

  it('runs a double-tapped search once', async () => {
    await launchWithStations();
    const searchButton = screen.getByRole('button', { name: 'Search' });

    fireEvent.press(searchButton);
    fireEvent.press(searchButton);
    await waitUntilIdle();

    expect(useHistoryStore.getState().records).toMatchObject([{ useCount: 1 }]);
  });
});

describe('Options', () => {
  it('refuses to untick the last railway', async () => {
    await launchApp();
    await pressControl(/^Options/);

    await pressControl('Conventional (TRA)', 'checkbox');
    await pressControl('High-speed (HSR)', 'checkbox');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('High-speed (HSR)');
    expect(screen.getByRole('alert')).toHaveTextContent('Keep at least one railway ticked');
  });

  it('names its switch with the prop that the native control reads', async () => {
    await launchApp();

    await pressControl(/^Options/);

    const name = 'Only TRA trains that take IC cards';
    expect(screen.getByLabelText(name)).toHaveProp('accessibilityLabel', name);
  });

  it('applies to the next search, which lists the active options', async () => {
    await launchWithStations();
    await pressControl(/^Options/);

    await pressControl('High-speed (HSR)', 'checkbox');
    fireEvent(screen.getByLabelText(/IC cards/), 'valueChange', true);
    await pressControl('10 minutes', 'radio');
    await pressControl('Done');
    await pressControl('Search');

    expect(
      screen.getByText('Conventional only · IC card trains only on TRA · +10 min per transfer'),
    ).toBeOnTheScreen();
  });
});

describe('The network card', () => {
  it('counts the stations of the timetable', async () => {
    await launchApp();

    expect(screen.getByText('Two railways, 9 stations')).toBeOnTheScreen();
  });

  it('gives way to pinned routes', async () => {
    await launchWithPinnedSearch();

    expect(screen.queryByRole('img', { name: 'Map of both railways' })).toBeNull();
  });
});

describe('A pinned route', () => {
  it('paints before its next departure is computed', async () => {
    const services = createTestServices();
    await pinSearch();
    await loadCachedTimetable(services);
    await refreshTimetable(services);

    render(<DevApp services={services} />);
    await advanceTimers(0);

    expect(screen.getByText('Finding the next train…')).toBeOnTheScreen();
  });

  it('shows its next departure', async () => {
    await launchWithPinnedSearch();

    expect(screen.getByRole('button', { name: /Ruifang → Tainan/ })).toHaveTextContent(
      /09:30.*TRA Express 207.*in 30 min/,
    );
  });

  it('shows the next morning’s train on a resume after 10 hours', async () => {
    await launchWithPinnedSearch();

    await resumeApp('19:00');

    expect(screen.getByRole('button', { name: /Ruifang → Tainan/ })).toHaveTextContent(
      /in 14 h 30 min/,
    );
  });

  it('says when its station no longer exists', async () => {
    await launchWithPinnedSearch({ ...buildSearch(), to: REMOVED_STATION });

    expect(screen.getByRole('button', { name: /Ruifang → Fangye/ })).toHaveTextContent(
      /no longer exists/,
    );
  });
});
