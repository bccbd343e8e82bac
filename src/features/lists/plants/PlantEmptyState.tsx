import Binoculars from 'lucide-react-native/icons/binoculars';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sprout from 'lucide-react-native/icons/sprout';
import { EmptyState } from '@/components/EmptyState';
import type { ChecklistFilter } from '@/systems/lists/ListPlantQueries';

const STATES_BY_FILTER = {
  all: {
    icon: Sprout,
    title: 'No plants yet',
    detail: 'Take a picture and name the plant, or add the plants you hope to find.',
  },
  seen: {
    icon: Binoculars,
    title: 'Nothing seen yet',
    detail: 'Tick a plant when you find it. A picture or a sighting ticks it for you.',
  },
  notYet: {
    icon: ListChecks,
    title: 'You have seen them all',
    detail: 'Every plant in this list is ticked. Add more to look for.',
  },
};

export function PlantEmptyState({ checklistFilter }: { checklistFilter: ChecklistFilter }) {
  return <EmptyState {...STATES_BY_FILTER[checklistFilter]} />;
}
