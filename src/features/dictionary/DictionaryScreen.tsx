import { useObservable, useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { KeyboardAvoidingView, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { LargeTitle } from '@/components/LargeTitle';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { DictionaryList } from '@/features/dictionary/DictionaryList';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsHeightCompact } from '@/hooks/useIsHeightCompact';
import { getEntryCount } from '@/systems/dictionary/DictionarySearch';
import { formatCount } from '@/utils/formatText';
import { getCurrentMonth } from '@/utils/months';

export function DictionaryScreen() {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isHeightCompact = useIsHeightCompact();
  const entryCount = useDatabaseQuery(getEntryCount);
  const filter$ = useObservable({ searchText: '', isBloomingOnly: false });
  const searchText = useValue(filter$.searchText);
  const isBloomingOnly = useValue(filter$.isBloomingOnly);

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {!isHeightCompact && (
          <LargeTitle
            title="Dictionary"
            subtitle={entryCount === undefined ? undefined : formatCount(entryCount, 'plant')}
            actions={
              <IconButton
                icon={Plus}
                label="New entry"
                onPress={() => navigation.navigate('EntryEditor', {})}
              />
            }
          />
        )}
        <SearchField
          label="Search the dictionary"
          placeholder={isCompact ? 'Name or family' : 'Scientific name, common name or family'}
          value={searchText}
          onChangeText={(text) => filter$.searchText.set(text)}
          className="mx-4"
        />
        <View role="radiogroup" aria-label="Show" className="flex-row flex-wrap gap-x-2 px-4 pt-1">
          <Chip
            label="All"
            isSelected={!isBloomingOnly}
            onPress={() => filter$.isBloomingOnly.set(false)}
          />
          <Chip
            label="In bloom now"
            isSelected={isBloomingOnly}
            onPress={() => filter$.isBloomingOnly.set(true)}
          />
        </View>
        <DictionaryList
          filter={{ searchText, bloomMonth: isBloomingOnly ? getCurrentMonth() : undefined }}
          onShowAll={() => filter$.isBloomingOnly.set(false)}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
