import { buildTestQuery, RUIFANG, ZHONGLI } from '../../../testing/testNetwork';
import { relaxQuery } from './relaxQuery';

const query = buildTestQuery({
  viaId: ZHONGLI,
  modes: ['HSR'],
  icCardOnly: true,
  extraTransferMinutes: 5,
});

describe('relaxQuery', () => {
  it.each([
    ['excludedByOptions', 'options', { icCardOnly: false, extraTransferMinutes: 0 }],
    ['nothingThroughVia', 'via', { viaId: null }],
    ['stationNotServed', 'modes', { modes: ['TRA', 'HSR'] }],
  ])('for %s removes only the %s restriction', (kind, restriction, changes) => {
    expect(relaxQuery(query, { kind })).toEqual({ restriction, query: { ...query, ...changes } });
  });

  it('offers nothing for a station that neither railway serves', () => {
    const cause = { kind: 'stationNotServed', stationId: RUIFANG };

    expect(relaxQuery(buildTestQuery(), cause)).toBeUndefined();
  });

  it('offers nothing for a cause that the rider did not set', () => {
    expect(relaxQuery(query, { kind: 'tooManyTransfers' })).toBeUndefined();
  });
});
