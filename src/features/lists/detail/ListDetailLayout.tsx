import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoverNavigationBar } from '@/components/covers/CoverNavigationBar';
import { useCoverScroll } from '@/components/covers/useCoverScroll';
import { NAVIGATION_BAR_HEIGHT } from '@/components/NavigationBar';
import { VirtualList } from '@/components/VirtualList';
import { ListBottomBar } from '@/features/lists/detail/ListBottomBar';
import type { ListDetailContent } from '@/features/lists/detail/ListDetailContent';
import { ListHeader } from '@/features/lists/detail/ListHeader';
import { useListActions } from '@/features/lists/detail/useListActions';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';

interface ListDetailLayoutProps<Row extends { id: string }> {
  list: PlantListDetails;
  toggle: ReactNode;
  content: ListDetailContent<Row>;
}

export function ListDetailLayout<Row extends { id: string }>({
  list,
  toggle,
  content,
}: ListDetailLayoutProps<Row>) {
  const insets = useSafeAreaInsets();
  const actions = useListActions(list);
  const { isCoverVisible, handleScroll } = useCoverScroll();
  const isSearching = Boolean(content.searchBar);

  const header = (
    <>
      <ListHeader list={list} />
      <View className="px-4 pb-1 pt-3">{toggle}</View>
      {content.controls}
    </>
  );
  const bottomBar = content.toolbar ?? (
    <ListBottomBar listId={list.id} addAction={content.addAction} />
  );

  return (
    <KeyboardAvoidingView behavior="padding" enabled={isSearching} style={{ flex: 1 }}>
      <CoverNavigationBar
        title={list.name}
        isCoverVisible={isCoverVisible && !isSearching}
        actions={actions}
      />
      {isSearching && (
        <View style={{ paddingTop: insets.top + NAVIGATION_BAR_HEIGHT }}>{content.searchBar}</View>
      )}
      <VirtualList
        ref={content.listRef}
        rows={content.rows}
        keyExtractor={(row) => row.id}
        renderRow={content.renderRow}
        estimatedItemSize={68}
        onEndReached={content.loadNextPage}
        onScroll={handleScroll}
        header={isSearching ? null : header}
        emptyState={content.emptyState}
        contentContainerStyle={{ paddingBottom: 12 }}
      />
      {!isSearching && bottomBar}
    </KeyboardAvoidingView>
  );
}
