import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from '@/components/Icon';
import { type MenuItem, MenuRow } from '@/components/menus/MenuRow';

interface RadioRowProps extends MenuItem {
  isChecked: boolean;
}

export function RadioRow({ isChecked, ...item }: RadioRowProps) {
  const indicator = isChecked ? (
    <Icon icon={CircleCheck} color="accent" size={22} />
  ) : (
    <Icon icon={Circle} color="content-muted" size={22} />
  );
  return <MenuRow {...item} role="radio" isChecked={isChecked} trailing={indicator} />;
}
