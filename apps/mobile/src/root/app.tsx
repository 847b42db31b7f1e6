import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import { DependenciesContext, type AppDependencies } from '../dependencies/app-dependencies.ts';

interface AppProps {
  dependencies: AppDependencies;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
}

export function App({ dependencies, routeContext }: AppProps) {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesContext>
  );
}
