import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Simulates the app's return to the foreground. */
export function resumeApp(): void {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') act(() => listener('active'));
  }
}
