import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button named `name` is enabled, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}
