import { createFormatter, type Formatter } from './formatter.ts';
import { useLocale } from './locale-provider.tsx';

export function useFormatter(): Formatter {
  return createFormatter(useLocale());
}
