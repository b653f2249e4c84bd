import {act, fireEvent, screen} from '@testing-library/react-native';

/** Waits for an enabled button named `name`, and presses the topmost one. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', {name, disabled: false});
  await act(async () => {
    fireEvent.press(buttons.at(-1));
  });
}
