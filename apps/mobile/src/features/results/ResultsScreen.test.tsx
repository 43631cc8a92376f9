import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, runSearch } from '../../../testing/appDriver';

function getRouteCards() {
  return screen.getAllByRole('button', { name: /^departs/ });
}

describe('Results', () => {
  it('reads a route card as one sentence with full units', async () => {
    await launchApp();

    await runSearch();

    expect(getRouteCards()[0]).toHaveAccessibleName(
      'departs 09:30, arrives 12:51, takes 3 hours 21 minutes, 2 transfers, wait 37 minutes, ' +
        '1509 New Taiwan dollars, by TRA Express 207 then HSR 625 then TRA Local 3732, Arrives first',
    );
  });

  it('puts the cheapest route first when sorted by fare', async () => {
    await launchApp();
    await runSearch();

    await pressControl(/^Sort/);
    await pressControl('Lowest fare', 'radio');

    expect(getRouteCards()[0]).toHaveTextContent(/NT\$900/);
  });
});
