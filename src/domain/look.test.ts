import fc from 'fast-check';
import { lookSchema, pleasantLook } from './look';

test('first looks are valid and varied, and assume nothing personal', () => {
  const rolls = fc.sample(fc.noBias(fc.nat(999)), { seed: 4, numRuns: 1000 });
  const looks = Array.from({ length: 100 }, () => lookSchema.parse(pleasantLook(() => rolls.pop() / 1000)));

  expect(new Set(looks.map((look) => JSON.stringify(look))).size).toBeGreaterThan(95);
  expect(
    looks.filter(({ beard, hairStyle }) => beard !== 'none' || ['bald', 'headscarf'].includes(hairStyle)),
  ).toEqual([]);
});
