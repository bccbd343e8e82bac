import { useValue } from '@legendapp/state/react';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import type { Selection } from '@/hooks/createSelection';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useDatabase } from '@/hooks/useRuntime';
import { getPictureCount, getPictureIds } from '@/systems/pictures/PictureQueries';
import type { PictureFilter } from '@/types/Models';
import { formatNumber } from '@/utils/formatText';

interface SelectionBarProps {
  selection: Selection;
  filter: PictureFilter;
}

export function SelectionBar({ selection, filter }: SelectionBarProps) {
  const database = useDatabase();
  const selectedCount = useValue(() => selection.getSelectedIds().size);
  const areAllSelected = useDatabaseQuery(getPictureCount, filter) === selectedCount;
  useHardwareBack(useIsFocused(), selection.endSelection);

  const selectAll = useAction(async () => {
    selection.setIdsSelected(await getPictureIds(database, filter), true);
  });

  return (
    <NavigationBar
      title={`${formatNumber(selectedCount)} selected`}
      leading={<IconButton icon={X} label="Stop selecting" onPress={selection.endSelection} />}
      trailing={
        <Button
          label={areAllSelected ? 'None' : 'All'}
          variant="text"
          onPress={areAllSelected ? selection.startSelection : selectAll}
          className="justify-end"
        />
      }
    />
  );
}
