import {render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {DeferredScreen} from './DeferredScreen.jsx';

test('a spinner is committed before the content renders, and the content replaces it', async () => {
  const Content = jest.fn(() => <View testID="content" />);
  render(
    <DeferredScreen>
      <Content />
    </DeferredScreen>,
  );
  expect(screen.getByLabelText(/Loading/)).toBeOnTheScreen();
  expect(Content).not.toHaveBeenCalled();

  expect(await screen.findByTestId('content')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Loading/)).toBeNull();
});
