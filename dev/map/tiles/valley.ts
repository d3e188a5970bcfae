import { maxBy, minBy, uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Feature, GeoJsonProperties } from 'geojson';
import { featureOf, pointFeature, positionOf } from '@/services/map/geometry';
import { CRAG_SITES, VILLAGES } from '../../valley/geography';
import { DALES, metresAt, noise, placeOf, riverEast, type Spot, spotOf } from './landscape';
import { settlementLabel } from './world';

const RIVER_REACH_KM = 56;

/** Each peak is the summit that is reached by walking uphill from here. */
const PEAKS: Record<string, Spot> = {
  'Heron Pike': [-3.4, 0.4],
  'Miller’s Fell': [4.4, 3.6],
  'Kiln Head': [4.5, -10.5],
  'Great Fleece': [-6, 7],
  'The Belfry': [12, 1],
  'Signal Hill': [-7, -5.6],
  'Falcon Crest': [8, 12],
  'Thunder Top': [-3, 16],
};

const onMap = (spots: Spot[]) => spots.map((spot) => positionOf(placeOf(spot)));
const line = (spots: Spot[], properties: GeoJsonProperties) =>
  featureOf({ type: 'LineString', coordinates: onMap(spots) }, properties);
const area = (spots: Spot[], properties?: GeoJsonProperties) =>
  featureOf({ type: 'Polygon', coordinates: [onMap([...spots, ...spots.slice(0, 1)])] }, properties);

const shares = (steps: number) => range(steps + 1).map((step) => step / steps);
const kmApart = (a: Spot, b: Spot) => Math.hypot(a[0] - b[0], a[1] - b[1]);
const stepFrom = ([east, north]: Spot, turn: number, km: number): Spot => [
  east + Math.cos(turn * 2 * Math.PI) * km,
  north + Math.sin(turn * 2 * Math.PI) * km,
];

/** A way between two spots that strays to either side by a share of its length. */
function winding(from: Spot, to: Spot, stray: number): Spot[] {
  const [east, north] = [to[0] - from[0], to[1] - from[1]];
  return shares(80).map((share) => {
    const aside =
      (noise(share * 2.2, to[0]) + noise(share * 7, to[1]) * 0.3) * Math.sin(share * Math.PI) * stray;
    return [from[0] + east * share - north * aside, from[1] + north * share + east * aside];
  });
}

const uphillTurn = (spot: Spot) => maxBy(shares(24), (turn) => metresAt(...stepFrom(spot, turn, 0.05))) ?? 0;

function summitAbove(spot: Spot): Spot {
  const next = stepFrom(spot, uphillTurn(spot), 0.05);
  return metresAt(...next) > metresAt(...spot) ? summitAbove(next) : spot;
}

const besideRiver = (kmEast: (north: number) => number) =>
  range(-RIVER_REACH_KM * 20, RIVER_REACH_KM * 20).map((step): Spot => [
    riverEast(step / 20) + kmEast(step / 20),
    step / 20,
  ]);

const alongDale = ({ eastAt, northAt }: (typeof DALES)[number], kmNorth: number) =>
  shares(240).map((share): Spot => [eastAt(share), northAt(share) + kmNorth]);

function cliffAt(crag: Spot) {
  const across = uphillTurn(crag) + 0.25;
  return line(winding(stepFrom(crag, across, -0.22), stepFrom(crag, across, 0.22), 0.06), { class: 'cliff' });
}

/** Houses line both sides of the roads near a village's centre. */
function housesOf(village: Spot, roads: Spot[][]) {
  const plots = roads.flatMap((road) =>
    road.flatMap((spot, order) => {
      const next = road[order + 1];
      if (!next || kmApart(spot, village) > 0.27) return [];
      const turn = Math.atan2(next[1] - spot[1], next[0] - spot[0]) / (2 * Math.PI);
      return [-0.032, 0.032].map((km) => ({ centre: stepFrom(spot, turn + 0.25, km), turn }));
    }),
  );
  const built: typeof plots = [];
  for (const plot of plots)
    if (built.every(({ centre }) => kmApart(centre, plot.centre) > 0.045)) built.push(plot);
  return built.map(({ centre, turn }) =>
    area([0.1, 0.4, 0.6, 0.9].map((corner) => stepFrom(centre, turn + corner, 0.015))),
  );
}

/** The valley's waters, ways, villages and peaks, by the Mapbox Streets layer that each belongs to. */
export function valleyFeatures(): Record<string, Feature[]> {
  const villages = VILLAGES.map(spotOf);
  const carParks = uniqBy(
    CRAG_SITES.map(({ parking }) => spotOf(parking)),
    String,
  );
  const peaks = Object.entries(PEAKS).map(([name, start]) => ({ name, spot: summitAbove(start) }));

  const bank = (north: number) => 0.028 + noise(north, 3) * 0.008;
  const waterways = [
    line(
      besideRiver(() => 0),
      { class: 'river', name: 'River Alder' },
    ),
    ...DALES.map((dale) => line(alongDale(dale, 0), { class: 'stream', name: dale.name })),
  ];

  const highway = besideRiver((north) => 0.36 + noise(north / 3, 8) * 0.14);
  const roads = [highway];
  const fromRoad = (to: Spot, stray: number) =>
    winding(minBy(roads.flat(), (spot) => kmApart(spot, to)) ?? to, to, stray);
  for (const dale of DALES) {
    const [start, ...lane] = alongDale(dale, 0.16)
      .slice(0, 205)
      .filter(([east, north]) => Math.abs(east - riverEast(north)) > 0.6);
    if (start) roads.push([...fromRoad(start, 0.03), ...lane]);
  }
  const streetEnds = villages.flatMap((village) =>
    [0.1, 0.4, 0.75].map((turn) => stepFrom(village, turn + village[0], 0.26)),
  );
  for (const end of [...villages, ...streetEnds, ...carParks]) roads.push(fromRoad(end, 0.05));

  const footpaths = [
    ...CRAG_SITES.map((site) => winding(spotOf(site.parking), spotOf(site), 0.12)),
    ...peaks.map(({ spot }) => fromRoad(spot, 0.1)),
  ];

  return {
    waterway: waterways,
    water: [area([...besideRiver(bank), ...besideRiver((north) => -bank(north)).reverse()])],
    road: [
      ...roads.map((road) =>
        line(road, road === highway ? { class: 'primary', name: 'Valley Road' } : { class: 'street' }),
      ),
      ...footpaths.map((path) => line(path, { class: 'path' })),
    ],
    landuse: villages.map((village) =>
      area(
        shares(40).map((turn) =>
          stepFrom(village, turn, 0.33 + noise(...stepFrom(village, turn, 0.6)) * 0.06),
        ),
        { class: 'residential' },
      ),
    ),
    building: villages.flatMap((village) => housesOf(village, roads)),
    structure: CRAG_SITES.map(spotOf).map(cliffAt),
    poi_label: carParks.map((spot) => pointFeature(placeOf(spot), { maki: 'parking' })),
    place_label: VILLAGES.map((village) => settlementLabel(village, village.name, 15)),
    natural_label: [
      ...waterways,
      ...peaks.map(({ name, spot }) =>
        pointFeature(placeOf(spot), { name, maki: 'mountain', elevation_m: Math.round(metresAt(...spot)) }),
      ),
    ],
  };
}
