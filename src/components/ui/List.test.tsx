import { render, screen } from '@testing-library/react-native';
import { ListCell } from './List';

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
