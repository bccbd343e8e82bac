import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/Button';
import { SheetContent } from '@/components/overlays/SheetContent';

export interface Confirmation {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
}

interface ConfirmationSheetProps extends Confirmation {
  onConfirm(): void;
  onCancel(): void;
  /** Options shown between the text and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  detail,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'danger',
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps) {
  const buttons = (
    <>
      <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <SheetContent title={title} footer={buttons}>
      <Text className="text-base text-content-muted">{detail}</Text>
      {children}
    </SheetContent>
  );
}
