import taiwanOutline from './generated/taiwanOutline.json';
import { projectCoordinates, selectViewport } from './mapProjection';

const TAIPEI = { lat: 25.048, lng: 121.517 };
const WANHUA = { lat: 25.033, lng: 121.5 };
const ZHONGLI = { lat: 24.954, lng: 121.226 };
const KAOHSIUNG = { lat: 22.639, lng: 120.303 };

function listPointsOutOfView(path, route) {
  const { x, y, width, height } = selectViewport(route, taiwanOutline, 0.75);
  return path
    .map(projectCoordinates)
    .filter(
      (point) => point.x <= x || point.x >= x + width || point.y <= y || point.y >= y + height,
    );
}

describe('projectCoordinates', () => {
  it('puts north-east at the top right', () => {
    const [taipei, kaohsiung] = [TAIPEI, KAOHSIUNG].map(projectCoordinates);

    expect(taipei.x).toBeGreaterThan(kaohsiung.x);
    expect(taipei.y).toBeLessThan(kaohsiung.y);
  });
});

describe('selectViewport', () => {
  it.each([WANHUA, ZHONGLI, KAOHSIUNG])('shows the whole route from Taipei to %j', (end) => {
    const route = [TAIPEI, end];

    expect(listPointsOutOfView(route, route)).toEqual([]);
  });

  it('shows the whole island for a long route', () => {
    expect(listPointsOutOfView(taiwanOutline, [TAIPEI, KAOHSIUNG])).toEqual([]);
  });

  it('zooms in on a short route', () => {
    expect(listPointsOutOfView([KAOHSIUNG], [TAIPEI, ZHONGLI])).toHaveLength(1);
  });
});
