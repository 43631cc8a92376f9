import {
  buildJourney,
  getInstant,
  NANGANG,
  RUIFANG,
  TAINAN,
  TODAY,
  TOMORROW,
} from '../../../testing/testNetwork';
import { buildDelays } from '../../../testing/travelFixtures';
import { createRerouteQuery } from './createRerouteQuery';
import { trackJourney } from './trackJourney';

const OPTIONS = { modes: ['TRA', 'HSR'], icCardOnly: false, extraTransferMinutes: 0 };
const NOW = getInstant('09:00');

const journey = buildJourney();
const [lateLeg] = trackJourney(journey, buildDelays({ delayMinutes: 20 }), NOW);

describe('createRerouteQuery', () => {
  it('searches from the transfer station at the expected arrival', () => {
    expect(createRerouteQuery(journey, lateLeg, OPTIONS, NOW)).toMatchObject({
      fromId: NANGANG,
      toId: TAINAN,
      date: TODAY,
      time: '10:15',
      timeMode: 'departure',
    });
  });

  it('searches from now once the arrival has passed', () => {
    expect(createRerouteQuery(journey, lateLeg, OPTIONS, getInstant('10:40')).time).toBe('10:40');
  });

  it('replaces a first leg from the origin, on the date of the journey', () => {
    const query = createRerouteQuery(buildJourney({ date: TOMORROW }), undefined, OPTIONS, NOW);

    expect(query).toMatchObject({ fromId: RUIFANG, date: TOMORROW, time: '09:30' });
  });

  it('includes the operators of the journey even when Options excludes one', () => {
    const query = createRerouteQuery(journey, lateLeg, { ...OPTIONS, modes: ['HSR'] }, NOW);

    expect(query.modes).toEqual(['HSR', 'TRA']);
  });
});
