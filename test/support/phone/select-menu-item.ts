import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

/** Presses an item of the open menu, and on iOS sends the dismissal event that the preset's Modal omits. */
export async function selectMenuItem(name: string): Promise<void> {
  const menuItem = await screen.findByRole('menuitem', { name });
  const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  fireEvent.press(menuItem);
  if (Platform.OS === 'ios') act(() => modal.props.onDismiss());
}
