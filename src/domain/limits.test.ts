import { idSchema } from './limits';

test.each(['s0', 'Xy7kQ2ab1f', '0b9c6f0e-6f0b-4a53-9d0c-5c1d1a7e2f10'])('%p is an id', (id) => {
  expect(idSchema.parse(id)).toBe(id);
});

test.each(['', 'a/b', 'a_b', 'constructor', 'toString', 'valueOf'])('%p is refused as an id', (id) => {
  expect(idSchema.safeParse(id).error.issues[0].message).toBe('That item could not be identified.');
});
