import type { SheetPresentation } from '@food-journal/mobile/dependencies/sheet-presentation.ts';
import { useRouter } from 'expo-router';
import type { PropsWithChildren } from 'react';

/** Draws what the system draws around a native form sheet; public/preview.css has its styles. */
function SheetContainer({ children }: PropsWithChildren) {
  const router = useRouter();
  return (
    <div className="sheet-overlay">
      <button className="sheet-backdrop" aria-label="Dismiss sheet" onClick={() => router.back()} />
      <div className="sheet">{children}</div>
    </div>
  );
}

export const sheetPresentation: SheetPresentation = {
  screenOptions: { presentation: 'transparentModal', contentStyle: { backgroundColor: 'transparent' } },
  Container: SheetContainer,
};
