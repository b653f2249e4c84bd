import {fireEvent, screen, waitFor} from '@testing-library/react-native';

/** Presses the control that shows `text`, once it is there and enabled. */
export async function pressText(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.getByText(text)).toBeEnabled());
  fireEvent.press(screen.getByText(text));
}
