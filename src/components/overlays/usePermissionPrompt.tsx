import type { LucideIcon } from 'lucide-react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SheetContent } from '@/components/overlays/SheetContent';
import { useOverlays, useServices } from '@/hooks/useRuntime';
import type { UserMessage } from '@/systems/messages/UserMessage';

interface PermissionPrompt extends UserMessage {
  icon: LucideIcon;
}

/** Returns a function that explains a denied permission and offers to open the phone's Settings. */
export function usePermissionPrompt(): (prompt: PermissionPrompt) => Promise<void> {
  const { showSheet } = useOverlays();
  const { links } = useServices();

  return async function showPermissionPrompt(prompt) {
    const shouldOpenSettings = await showSheet<boolean>((closeSheet) => (
      <SheetContent title={prompt.title} isTitleHidden>
        <EmptyState {...prompt} className="px-4 pb-0 pt-3">
          <Button label="Open Settings" onPress={() => closeSheet(true)} />
          <Button label="Not now" variant="secondary" onPress={closeSheet} />
        </EmptyState>
      </SheetContent>
    ));
    if (shouldOpenSettings) {
      await links.openAppSettings();
    }
  };
}
