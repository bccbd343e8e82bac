import {
  type ChosenPlant,
  type PlantChoiceOptions,
  PlantChoiceSheet,
} from '@/features/dictionary/choice/PlantChoiceSheet';
import { useOverlays } from '@/hooks/useRuntime';

/** Returns a function that asks for a plant. It resolves undefined when none is chosen. */
export function usePlantChoice(): (
  options: PlantChoiceOptions
) => Promise<ChosenPlant | undefined> {
  const { showSheet } = useOverlays();

  return function choosePlant(options) {
    return showSheet<ChosenPlant>((closeSheet) => (
      <PlantChoiceSheet {...options} onClose={closeSheet} />
    ));
  };
}
