import {screen} from '@testing-library/react-native';
import {renderApp} from '../test/renderApp.jsx';

test('a signed-in phone launches to Home without a server', async () => {
  await renderApp();
  expect(await screen.findByTestId('screen-Home')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});
