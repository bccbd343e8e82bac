import Plus from 'lucide-react-native/icons/plus';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

/** A longer name would push the rest of the label out of the row. */
const MAX_QUOTED_LENGTH = 36;

function truncateName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_QUOTED_LENGTH
    ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : name;
}

interface NewPlantRowProps {
  scientificName: string;
  onPress(): void;
}

export function NewPlantRow({ scientificName, onPress }: NewPlantRowProps) {
  return (
    <ListRow
      title={`Add “${truncateName(scientificName)}” as a new plant`}
      titleClassName="font-semibold text-accent"
      leading={<IconTile icon={Plus} className="mx-1 h-10 w-10 rounded-lg" />}
      onPress={onPress}
      className="border-t border-outline pb-0 pt-2"
    />
  );
}
