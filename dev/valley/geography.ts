/** Where everything in the invented sample valley lies. The browser preview imports this, so it stays small. */
import type { Point } from '@/domain/geo';

export const VALLEY_CENTRE: Point = { lat: 45.05, lon: 5.55 };

const KM_PER_DEGREE = { lat: 111.2, lon: 78.56 };

const at = (kmEast: number, kmNorth: number): Point => ({
  lat: Number((VALLEY_CENTRE.lat + kmNorth / KM_PER_DEGREE.lat).toFixed(5)),
  lon: Number((VALLEY_CENTRE.lon + kmEast / KM_PER_DEGREE.lon).toFixed(5)),
});

/** The river's bends, in kilometres east of the centre, one every 1.5 km from north to south. */
const BENDS = [
  6.5, 5.6, 5.9, 4.8, 3.6, 3.9, 3.1, 1.9, 1.5, 2.2, 2.6, 1.9, 0.9, 0.5, 0.8, 0.1, 0.35, -0.3, -1.2, -1.0,
  -0.2, -0.5, -1.7, -2.8, -2.6, -3.3, -4.6, -5.1, -4.7, -5.6, -6.8, -7.0, -8.1,
];

export const RIVER: Point[] = BENDS.map((kmEast, bend) => at(kmEast, 24 - bend * 1.5));

export const VILLAGES = [
  { id: 'alderford', name: 'Alderford', region: 'Alder Valley', ...at(0.8, -0.4) },
  { id: 'millbeck', name: 'Millbeck', region: 'Alder Valley', ...at(2.7, 0.3) },
  { id: 'ferry-cross', name: 'Ferry Cross', region: 'Alder Valley', ...at(0.7, 6.6) },
  { id: 'kilnthorpe', name: 'Kilnthorpe', region: 'Alder Valley', ...at(1.0, -6.4) },
  { id: 'high-fleece', name: 'High Fleece', region: 'Fleece Moor', ...at(-8.2, 4.0) },
  { id: 'abbots-rest', name: 'Abbot’s Rest', region: 'Eastern Fells', ...at(10.4, -3.8) },
  { id: 'otterwick', name: 'Otterwick', region: 'Lower Alder', ...at(-2.4, -13.4) },
  { id: 'alderhead', name: 'Alderhead', region: 'Upper Alder', ...at(3.0, 17.6) },
];

export const CRAG_SITES = [
  { id: 'heron-buttress', name: 'Heron Buttress', ...at(-0.7, 1.0), parking: at(-0.1, 0.5) },
  { id: 'owl-slabs', name: 'Owl Slabs', ...at(-2.6, -1.7), parking: at(-2.1, -1.9) },
  { id: 'mill-blocks', name: 'Mill Blocks', ...at(3.8, 1.2), parking: at(3.5, 1.0) },
  { id: 'bakehouse-cave', name: 'Bakehouse Cave', ...at(4.2, 1.6), parking: at(3.5, 1.0) },
  { id: 'badger-wood', name: 'Badger Wood', ...at(4.5, 1.0), parking: at(3.5, 1.0) },
  { id: 'kiln-quarry', name: 'Kiln Quarry', ...at(2.6, -6.3), parking: at(2.3, -6.4) },
  // The boulders lie at the foot of the wall, so the two share one point on the map.
  { id: 'ferry-wall', name: 'Ferry Wall', ...at(2.3, 6.8), parking: at(1.9, 6.3) },
  { id: 'ferry-stones', name: 'Ferry Stones', ...at(2.3, 6.8), parking: at(1.9, 6.3) },
  { id: 'shepherds-edge', name: 'Shepherd’s Edge', ...at(-9.0, 5.4), parking: at(-8.3, 4.3) },
  { id: 'belfry-towers', name: 'Belfry Towers', ...at(11.6, -2.6), parking: at(10.6, -3.5) },
  { id: 'signal-cutting', name: 'Signal Cutting', ...at(-8.8, -9.4), parking: at(-8.1, -9.0) },
  { id: 'smugglers-gorge', name: 'Smugglers’ Gorge', ...at(-4.9, -14.9), parking: at(-4.4, -13.9) },
  { id: 'stargazer-tor', name: 'Stargazer Tor', ...at(-12.5, 12.0), parking: at(-11.4, 11.0) },
  { id: 'falcon-scar', name: 'Falcon Scar', ...at(6.2, 18.2), parking: at(4.6, 17.6) },
  { id: 'old-thunderer', name: 'Old Thunderer', ...at(0.6, 21.9), parking: at(2.4, 19.8) },
] as const;

export type CragId = (typeof CRAG_SITES)[number]['id'];
