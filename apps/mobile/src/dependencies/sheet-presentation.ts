import type { NativeStackNavigationOptions } from 'expo-router';
import type { ComponentType, PropsWithChildren } from 'react';

/** How a stack presents the routes of a `(sheets)` group. */
export interface SheetPresentation {
  screenOptions: NativeStackNavigationOptions;
  /** Wraps the content of each sheet. */
  Container: ComponentType<PropsWithChildren>;
}
