import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { FloatingNote } from './FloatingNote';
import { Footer, useFooterHeight } from './Footer';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const Page = ({ inSight }) => (
  <View>
    <Footer onLayout={useFooterHeight(inSight)[1]}>
      <Text>Save</Text>
    </Footer>
    <FloatingNote aria-label="Note" spoken="Saved" onTimeUp={() => {}} />
  </View>
);

test('a note stays above a tall footer for as long as that is in sight', () => {
  render(<Page inSight />);
  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 150 } } });
  expect(screen.getByLabelText('Note')).toHaveStyle({ bottom: 158 });
  screen.rerender(<Page inSight={false} />);
  expect(screen.getByLabelText('Note')).toHaveStyle({ bottom: 84 });
});
