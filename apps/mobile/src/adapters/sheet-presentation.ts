import { Fragment } from 'react';
import type { SheetPresentation } from '../dependencies/sheet-presentation.ts';
import { radius } from '../ui/theme.ts';

export const sheetPresentation: SheetPresentation = {
  screenOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: radius.sheet,
  },
  Container: Fragment,
};
