import { GEAR } from '@/domain/gear';
import { lookSchema, pleasantLook } from '@/domain/look';
import { BUILDS, FOREARM, SHOULDER_Y, UPPER_ARM } from './body';
import { drawHead } from './head';
import { drawBody } from './parts';
import { armBends, chalkBagAt } from './poses';

const LOOK = pleasantLook(() => 0);

function shapesOf(look, piece) {
  const head = drawHead(look, piece?.slot === 'helmet' ? piece.id : undefined, 'smile');
  return Object.values({ ...head, ...drawBody({ look, equipped: piece ? [piece.id] : [] }) }).flat();
}

test.each(lookSchema.shape.bodyStyle.options)(
  'on a %s body, every piece has a shape of its own',
  (bodyStyle) => {
    const outlines = [undefined, ...GEAR].map((piece) =>
      shapesOf({ ...LOOK, bodyStyle }, piece)
        .map(({ d }) => d)
        .join(''),
    );
    expect(new Set(outlines).size).toBe(GEAR.length + 1);
    // A browser skips a bad path, where a phone's parser throws.
    for (const outline of outlines) expect(outline).toMatch(/^[MLHVCSQTAZ\d .-]+$/i);
  },
);

test.each(Object.entries(lookSchema.shape))(
  'every choice of %s changes the drawing',
  (trait, { options }) => {
    const drawings = options.map((option) => JSON.stringify(shapesOf({ ...LOOK, [trait]: option })));
    expect(new Set(drawings).size).toBe(options.length);
  },
);

test.each(Object.entries(BUILDS))('a %s climber’s hand finds the chalk bag', (_, build) => {
  const { shoulder, elbow } = armBends(build).inBag;
  const [upper, lower] = [shoulder, shoulder + elbow].map((degrees) => (degrees * Math.PI) / 180);
  const [bagX, bagY] = chalkBagAt(build);
  expect(build.shoulder - UPPER_ARM * Math.sin(upper) - FOREARM * Math.sin(lower)).toBeCloseTo(bagX);
  expect(SHOULDER_Y + UPPER_ARM * Math.cos(upper) + FOREARM * Math.cos(lower)).toBeCloseTo(bagY - 7);
});
