import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MAX_PLANT_NAME_LENGTH } from '@/systems/dictionary/DictionaryEntrySchema';
import { useActiveColorScheme, usePalette } from '@/theme/ThemeProvider';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ label, className, ...inputProps }: SearchFieldProps) {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center rounded-xl bg-surface-raised pl-3',
        className
      )}
    >
      <Icon icon={Search} color="content-muted" />
      <TextInput
        {...inputProps}
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_PLANT_NAME_LENGTH}
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette['content-muted']}
        className="min-h-12 min-w-0 flex-1 px-2 text-[16px] text-content"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          iconSize={18}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
