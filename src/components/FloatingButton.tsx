import { View } from 'react-native';
import { type IconAction, IconButton } from '@/components/IconButton';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 92;

export function FloatingButton(action: IconAction) {
  return (
    <View
      className="absolute bottom-4 right-4 rounded-full"
      style={{ boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)' }}
    >
      <IconButton {...action} variant="accent" iconSize={26} className="h-[60px] w-[60px]" />
    </View>
  );
}
