import {act, fireEvent, screen} from '@testing-library/react-native';

/** A sheet or confirmation is rendered last, so its control wins over one of the same name below it. */
export async function pressButton(name, role = 'button') {
  const element = (await screen.findAllByRole(role, {name})).at(-1);
  await act(async () => fireEvent.press(element));
}
