import { Fragment } from 'react';
import type { SheetPresentation } from '../dependencies/sheet-presentation.ts';

export const sheetPresentation: SheetPresentation = {
  screenOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
    sheetCornerRadius: 28,
  },
  Container: Fragment,
};
