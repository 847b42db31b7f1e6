import { Fragment } from 'react';
import { Platform } from 'react-native';
import type { SheetPresentation } from '../dependencies/sheet-presentation.ts';
import { radius } from '../ui/theme.ts';
import { AndroidSheetContainer } from './android-sheet-container.tsx';

const iosSheetPresentation: SheetPresentation = {
  screenOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: radius.sheet,
  },
  Container: Fragment,
};

// react-native-screens cannot cancel the dismissal of an Android form sheet (`preventNativeDismiss` is
// iOS only), so a form there could not ask before it loses unsaved edits.
const androidSheetPresentation: SheetPresentation = {
  screenOptions: {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  },
  Container: AndroidSheetContainer,
};

export const sheetPresentation = Platform.OS === 'android' ? androidSheetPresentation : iosSheetPresentation;
