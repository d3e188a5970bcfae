import { trackChanges } from './trackChanges';

test('only changed fields are sent, and so is one put back after a try that may have arrived', () => {
  const changesIn = trackChanges({ name: 'A', at: { lat: 1 } });
  expect(changesIn({ name: 'B', at: { lat: 1 } })).toEqual({ name: 'B' });
  expect(changesIn({ name: 'A', at: { lat: 1 } })).toEqual({ name: 'A' });
});

test('something new needs correcting only when it changed between tries', () => {
  const changesIn = trackChanges();
  expect([{ name: 'A' }, { name: 'A' }, { name: 'B' }].map(changesIn)).toEqual([{}, {}, { name: 'B' }]);
});
