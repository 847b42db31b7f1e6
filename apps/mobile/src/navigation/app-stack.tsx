import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useDependencies } from '../dependencies/app-dependencies.ts';
import { useSheetColors } from '../ui/theme.ts';

function isInGroup(routeName: string, group: '(sheets)' | '(modals)'): boolean {
  return routeName.split('/').includes(group);
}

/** A stack that presents each route by its group, so that a new route needs no entry in a layout. */
export function AppStack({ children }: PropsWithChildren) {
  const { screenOptions: sheetOptions, Container: SheetContainer } = useDependencies().sheetPresentation;
  const sheetColors = useSheetColors();

  function getPresentationOptions(routeName: string): NativeStackNavigationOptions {
    if (isInGroup(routeName, '(sheets)')) {
      // iOS shows this background below the content of a form sheet that is dragged upwards.
      return { contentStyle: { backgroundColor: sheetColors.background }, ...sheetOptions };
    }
    return { presentation: isInGroup(routeName, '(modals)') ? 'fullScreenModal' : 'card' };
  }

  return (
    <Stack
      screenOptions={({ route }) => ({ headerShown: false, ...getPresentationOptions(route.name) })}
      screenLayout={({ route, children: screen }) =>
        isInGroup(route.name, '(sheets)') ? <SheetContainer>{screen}</SheetContainer> : screen
      }
    >
      {children}
    </Stack>
  );
}
