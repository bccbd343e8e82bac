import { type Confirmation, ConfirmationSheet } from '@/components/overlays/ConfirmationSheet';
import { useOverlays } from '@/hooks/useRuntime';

/** Returns a function that asks a question in a sheet and resolves true when it is confirmed. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { showSheet } = useOverlays();

  return async function requestConfirmation(confirmation) {
    const isConfirmed = await showSheet<boolean>((closeSheet) => (
      <ConfirmationSheet
        {...confirmation}
        onConfirm={() => closeSheet(true)}
        onCancel={closeSheet}
      />
    ));
    return isConfirmed === true;
  };
}
