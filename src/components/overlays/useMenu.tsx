import { MenuGroup } from '@/components/menus/MenuGroup';
import { type MenuItem, MenuRow } from '@/components/menus/MenuRow';
import { SheetContent } from '@/components/overlays/SheetContent';
import { useAction } from '@/hooks/useAction';
import { useOverlays } from '@/hooks/useRuntime';

/** Returns a function that shows groups of actions in a sheet. Empty groups are left out. */
export function useMenu(): (title: string, groups: MenuItem[][]) => Promise<void> {
  const { showSheet } = useOverlays();

  return useAction(async (title: string, groups: MenuItem[][]) => {
    const visibleGroups = groups.filter((items) => items.length > 0);
    const selectedItem = await showSheet<MenuItem>((closeSheet) => (
      <SheetContent title={title}>
        {visibleGroups.map((items) => (
          <MenuGroup key={items[0]?.label}>
            {items.map((item) => (
              <MenuRow key={item.label} {...item} onPress={() => closeSheet(item)} />
            ))}
          </MenuGroup>
        ))}
      </SheetContent>
    ));
    selectedItem?.onPress();
  });
}
