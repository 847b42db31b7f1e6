import { afterEach, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { COMPACT_MAX_FONT_SCALE } from './font-scale.tsx';
import { Notice } from './notice.tsx';
import { Screen } from './screen.tsx';
import { Text } from './text.tsx';
import { ToastProvider, useShowToast } from './toast.tsx';

afterEach(() => {
  jest.clearAllMocks();
});

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastProvider>{children}</ToastProvider>
    </SafeAreaInsetsContext>
  );
}

function ToastTrigger() {
  const showToast = useShowToast();
  useEffect(() => showToast({ message: 'Saved' }), [showToast]);
  return null;
}

test('a toast uses the window overlay only on iOS, where sheets cover the root view', () => {
  render(<ToastTrigger />, { wrapper: Providers });

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('an alert notice is announced to the screen reader', () => {
  render(<Notice role="alert" message="That didn’t save" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That didn’t save');
});

test('a fixed footer limits the font scale', () => {
  render(
    <Screen footer={<Text>Footer</Text>}>
      <Text>Content</Text>
    </Screen>,
    { wrapper: Providers },
  );

  expect(screen.getByText('Footer')).toHaveProp('maxFontSizeMultiplier', COMPACT_MAX_FONT_SCALE);
});
