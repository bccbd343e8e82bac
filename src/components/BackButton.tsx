import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '@/components/IconButton';

interface BackButtonProps {
  /** `close` is for forms and other tasks that the user abandons. */
  kind?: 'back' | 'close';
  variant?: 'raised' | 'overlay';
}

export function BackButton({ kind = 'back', variant }: BackButtonProps) {
  const navigation = useNavigation();

  function closeScreen() {
    // A second tap during the transition must not close the previous screen as well.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <IconButton
      icon={kind === 'back' ? ChevronLeft : X}
      label={kind === 'back' ? 'Back' : 'Close'}
      variant={variant}
      onPress={closeScreen}
    />
  );
}
