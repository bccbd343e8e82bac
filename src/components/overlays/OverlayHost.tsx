import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/overlays/Banner';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useOverlays } from '@/hooks/useRuntime';

/**
 * Draws sheets and the banner above `children`. Sheets are views rather than native modals: iOS
 * drops a camera, picker or share sheet that is presented while a modal is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const { banner$, sheets$ } = useOverlays();
  const banner = useValue(banner$);
  const sheets = useValue(sheets$);
  const topSheet = sheets.filter((sheet) => sheet.isOpen).at(-1);

  return (
    <View className="flex-1 overflow-hidden bg-surface">
      <View aria-hidden={topSheet !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {sheets.map((sheet) => (
        <BottomSheet key={sheet.key} sheet={sheet} isTopmost={sheet === topSheet} />
      ))}
      {banner && (
        <Banner
          content={banner}
          isSheetOpen={topSheet !== undefined}
          onDismiss={() => banner$.set(null)}
        />
      )}
    </View>
  );
}
