import { renderHook } from '@testing-library/react-native';
import { Dimensions, Keyboard, TextInput } from 'react-native';
import { useFieldInView } from './keyboard';

function scrollsFor({ top, height, frame, covered = 0, fontScale = 1 }) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 640, scale: 2, fontScale });
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_content, report) => report(0, top, 276, height) });
  const scroller = { current: { scrollTo: jest.fn() } };
  const { content, onFrameLayout } = renderHook(() => useFieldInView(scroller, covered)).result.current;
  content.current = {};
  onFrameLayout({ nativeEvent: { layout: { height: frame } } });
  return scroller.current.scrollTo.mock.calls.map(([{ y }]) => y);
}

test('a field that the keyboard leaves in view stays put', () => {
  expect(scrollsFor({ top: 100, height: 48, frame: 300 })).toEqual([]);
});

test('a covered field rises above the footer, with room for its error', () => {
  expect(scrollsFor({ top: 400, height: 48, frame: 300, covered: 80 })).toEqual([260]);
  expect(scrollsFor({ top: 400, height: 48, frame: 300, covered: 80, fontScale: 2 })).toEqual([292]);
});

test('a field taller than the room keeps its first line in view', () => {
  expect(scrollsFor({ top: 400, height: 152, frame: 140, fontScale: 2 })).toEqual([400]);
});
