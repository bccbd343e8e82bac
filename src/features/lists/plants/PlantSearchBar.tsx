import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { useHardwareBack } from '@/hooks/useHardwareBack';

interface PlantSearchBarProps {
  searchText: string;
  onChangeText(text: string): void;
  onCancel(): void;
}

export function PlantSearchBar({ searchText, onChangeText, onCancel }: PlantSearchBarProps) {
  useHardwareBack(useIsFocused(), onCancel);
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <SearchField
        label="Search this list"
        placeholder="Search this list"
        value={searchText}
        onChangeText={onChangeText}
        autoFocus
        className="flex-1"
      />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </View>
  );
}
