import { buildSearch, getStationSummary } from '../../../testing/buildSearch';
import { buildTestQuery, getInstant, ZHONGLI } from '../../../testing/testNetwork';
import { createQuery } from './createQuery';
import { DEPART_NOW } from './schedule';

const OPTIONS = { icCardOnly: true, extraTransferMinutes: 10 };
const NOW = getInstant('07:00') + 45_000;

describe('createQuery', () => {
  it('combines the search, the options and the current time', () => {
    const search = { ...buildSearch(), via: getStationSummary(ZHONGLI), modes: ['TRA'] };

    expect(createQuery(search, OPTIONS, DEPART_NOW, NOW)).toEqual(
      buildTestQuery({ ...OPTIONS, viaId: ZHONGLI, modes: ['TRA'], time: '07:00' }),
    );
  });

  it('lets no arrive-by route depart before the current minute', () => {
    const schedule = { timeMode: 'arrival', date: null, time: '15:00' };

    expect(createQuery(buildSearch(), OPTIONS, schedule, NOW).earliestDepAt).toBe(
      getInstant('07:00'),
    );
  });
});
