import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { digestOf, packDigest, unpackArea } from './area';
import { newGuideCrag } from './crags';
import { packGuide, routesOf, unpackGuide } from './guide';
import { ROUTE_TYPES } from './routes';

const season = { kind: 'closure', from: '2026-09-15', until: '2027-03-01', yearly: true };
const crag = {
  ...newGuideCrag('c', { name: 'Owl Slabs', lat: 45, lon: 5 }, 'sam'),
  notices: [{ id: 'n', text: 'Bats', ...season }],
};
const PLAIN = {
  name: 'A',
  type: 'sport',
  gradeIndex: 10,
  gradeLabel: '6a',
  lengthM: 20,
  pitches: 1,
  bolts: null,
  stars: null,
  description: '',
};

function guideWith(facts) {
  const routes = facts.map((route, index) => ({
    id: `r${index}`,
    cragId: 'c',
    sectorId: 's',
    ...PLAIN,
    ...route,
  }));
  return {
    crag,
    walls: [{ id: 'w', name: 'Wall', topoPhotoKey: 'topo', sectors: [{ id: 's', name: 'Left', routes }] }],
  };
}

test('a guide and its area entry unpack to what was packed', () => {
  const text = fc.string({ unit: 'grapheme' });
  const route = fc.record({
    name: text,
    description: text,
    type: fc.constantFrom(...ROUTE_TYPES),
    gradeIndex: fc.nat(33),
    bolts: fc.option(fc.nat(30)),
    stars: fc.option(fc.nat(5)),
  });
  const holds = fc.property(fc.array(route).map(guideWith), (guide) => {
    const digest = digestOf(guide, 'v1');
    expect(unpackGuide(packGuide(guide))).toEqual(guide);
    expect(unpackArea({ c: packDigest(digest) })).toEqual([digest]);
  });
  fc.assert(holds, { seed: 2, numRuns: 50 });
});

test('equal guides pack to equal text, whatever else their documents hold', () => {
  const stored = { createdBy: 'sam', ...Object.fromEntries(Object.entries(crag).reverse()) };
  expect(packGuide({ crag: stored, walls: [] })).toBe(packGuide({ crag, walls: [] }));
});

test('an area entry counts boulders and roped routes of one index apart, and holds no notice text', () => {
  const digest = digestOf(guideWith([{ stars: 3.5 }, { stars: 2 }, { type: 'boulder' }]), 'v1');
  expect([digest.topStars, digest.notices]).toEqual([3.5, [season]]);
  expect(digest.tallies).toEqual([
    { type: 'sport', gradeIndex: 10, count: 2 },
    { type: 'boulder', gradeIndex: 10, count: 1 },
  ]);
});

test('a guide that would not fit its document sheds its longest descriptions first', () => {
  const packed = packGuide(
    guideWith(range(2000).map((index) => ({ description: 'é'.repeat(index % 2 ? 4000 : 100) }))),
  );
  expect(Buffer.byteLength(packed)).toBeLessThan(2 ** 20);
  expect(routesOf(unpackGuide(packed)).slice(0, 2)).toMatchObject([
    { description: 'é'.repeat(100) },
    { description: null },
  ]);
});
