import { useDependencies } from '../dependencies/app-dependencies.ts';
import { createFormatter, type Formatter } from './formatter.ts';

export function useFormatter(): Formatter {
  const { getDeviceLocale } = useDependencies();
  return createFormatter(getDeviceLocale());
}
