import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { askToDiscard, useQuestion } from '@/store/question';
import { Layer, useSheetLayer } from './Layers';

const SheetNamed = ({ name }) => (
  <Layer sheetId={useSheetLayer()}>
    <Text>{name}</Text>
  </Layer>
);

const pile = (...sheets) => (
  <View>
    <Layer>
      <Text>screen</Text>
    </Layer>
    {sheets.map((name) => (
      <SheetNamed key={name} name={name} />
    ))}
  </View>
);

const reachable = () => screen.queryAllByText(/./).map(({ props }) => props.children);

test('a screen reader reaches only the topmost layer', () => {
  render(pile());
  expect(reachable()).toEqual(['screen']);
  screen.rerender(pile('log'));
  screen.rerender(pile('log', 'calendar'));
  expect(reachable()).toEqual(['calendar']);
  screen.rerender(pile('log'));
  expect(reachable()).toEqual(['log']);

  act(() => void askToDiscard());
  expect(reachable()).toEqual([]);
  act(() => useQuestion.getState().open.answer(true));
  screen.rerender(pile());
  expect(reachable()).toEqual(['screen']);
});
