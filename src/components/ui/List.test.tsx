import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { startTransition, use, useState } from 'react';
import { List, ListCell } from './List';

jest.mock('@shopify/flash-list', () => ({ FlashList: jest.fn(() => null) }));

test('rows from a render that React drops never reach the list', async () => {
  const never = new Promise(() => {});
  const Stall = ({ rows }) => (rows.includes('dropped') ? use(never) : null);
  function Page() {
    const [rows, setRows] = useState(['first']);
    return (
      <>
        <List data={rows} onRefresh={setRows} />
        <Stall rows={rows} />
      </>
    );
  }
  render(<Page />);
  const show = (rows) => act(async () => startTransition(() => FlashList.mock.lastCall[0].onRefresh(rows)));
  await show(['dropped']);
  await show(['kept']);
  expect(FlashList.mock.calls.flatMap(([{ data }]) => data)).toEqual(['first', 'kept']);
});

test('a late layout goes to the row that the cell now shows, and nowhere once the cell is gone', () => {
  const [first, recycled] = [jest.fn(), jest.fn()];
  render(<ListCell onLayout={first} />);
  const reportLate = screen.toJSON().props.onLayout;

  screen.rerender(<ListCell onLayout={recycled} />);
  reportLate('while recycled');
  screen.unmount();
  reportLate('after it has gone');

  expect([first.mock.calls, recycled.mock.calls]).toEqual([[], [['while recycled']]]);
});
