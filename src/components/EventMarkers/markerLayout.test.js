import fc from 'fast-check';
import { layOutBands, layOutMarkers } from './markerLayout';

const layout = { left: 40, width: 740, slotWidth: 350 };
const twoWeeks = {
  to: '2024-03-17',
  points: [{ date: '2024-03-04' }, { date: '2024-03-11' }],
};

const buildBand = (centerX, name = 'Street fair') => ({
  event: { name },
  left: centerX,
  right: centerX,
});

test('a band covers the share of each week that its event has', () => {
  const [band] = layOutBands(
    [{ from: '2024-03-09', to: '2024-03-11' }],
    twoWeeks,
    layout,
  );

  expect([band.left, band.right]).toEqual([
    expect.closeTo(290),
    expect.closeTo(440),
  ]);
});

test('a band stops at the edges of the chart', () => {
  const [band] = layOutBands(
    [{ from: '2024-01-01', to: '2024-12-31' }],
    twoWeeks,
    layout,
  );

  expect(band).toMatchObject({ left: 40, right: 740 });
});

test('distant markers have labels', () => {
  const markers = layOutMarkers([buildBand(200), buildBand(500)], layout);

  expect(markers.map(marker => marker.hasLabel)).toEqual([true, true]);
});

test('markers whose labels would collide show only their icons', () => {
  const markers = layOutMarkers([buildBand(200), buildBand(260)], layout);

  expect(markers.map(marker => marker.hasLabel)).toEqual([false, false]);
});

test('markers that would collide merge into one', () => {
  const markers = layOutMarkers(
    [buildBand(230, 'Storm'), buildBand(200, 'Sale')],
    layout,
  );

  expect(markers.map(marker => marker.events)).toEqual([
    [{ name: 'Sale' }, { name: 'Storm' }],
  ]);
});

describe('for any events', () => {
  const bandLists = fc.array(
    fc
      .tuple(
        fc.integer({ min: layout.left, max: layout.width }),
        fc.string({ minLength: 1, maxLength: 40 }),
      )
      .map(([centerX, name]) => buildBand(centerX, name)),
    { maxLength: 30 },
  );
  const checkProperty = checkBands =>
    fc.assert(fc.property(bandLists, checkBands), { seed: 7 });

  test('each event has exactly one marker', () => {
    checkProperty(bands => {
      expect(
        layOutMarkers(bands, layout).flatMap(marker => marker.events),
      ).toHaveLength(bands.length);
    });
  });

  test('markers neither overlap nor leave the chart', () => {
    checkProperty(bands => {
      const markerEdges = layOutMarkers(bands, layout).flatMap(
        ({ left, width }) => [left, left + width],
      );
      const edges = [layout.left, ...markerEdges, layout.width];

      expect(edges).toEqual([...edges].sort((first, second) => first - second));
    });
  });
});
