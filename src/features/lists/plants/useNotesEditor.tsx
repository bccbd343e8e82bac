import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { SheetContent } from '@/components/overlays/SheetContent';
import { useConfirmation } from '@/components/overlays/useConfirmation';
import { useAction } from '@/hooks/useAction';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useRuntime } from '@/hooks/useRuntime';
import { listPlantSchema } from '@/systems/lists/ListPlantSchema';
import { updateListPlantNotes } from '@/systems/lists/ListPlants';
import type { ListPlant } from '@/types/Models';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  detail: 'Your changes to these notes have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Returns a function that edits the plant's list notes in a sheet. */
export function useNotesEditor(plant: ListPlant): () => Promise<void> {
  const { database, overlays } = useRuntime();
  const requestConfirmation = useConfirmation();
  // The form outlives the sheet, so a sheet that is dismissed by accident reopens with its text.
  const form = useForm({ resolver: zodResolver(listPlantSchema) });
  const savedNotes = plant.notes ?? '';
  // The whole field must fit above the keyboard, or the caret would leave the visible area.
  const fieldClassName = useIsCompact() ? 'h-24 min-h-24' : 'max-h-48';

  const saveNotes = useAction((onSaved: () => void) =>
    form.handleSubmit(async (fields) => {
      await updateListPlantNotes(database, plant, fields);
      overlays.showBanner({ tone: 'success', title: 'Notes saved' });
      onSaved();
    })()
  );

  async function showEditor(): Promise<void> {
    const isSaved = await overlays.showSheet<boolean>((closeSheet) => (
      <SheetContent
        title="Notes"
        footer={<Button label="Save notes" onPress={() => saveNotes(() => closeSheet(true))} />}
      >
        <FormTextField
          control={form.control}
          name="notes"
          label="For this plant in this list"
          placeholder="Where it grows, how many, what to look for"
          multiline
          autoFocus
          className={fieldClassName}
        />
      </SheetContent>
    ));
    const hasUnsavedText = !isSaved && form.getValues('notes') !== savedNotes;
    if (hasUnsavedText && !(await requestConfirmation(DISCARD_CONFIRMATION))) {
      await showEditor();
    }
  }

  return useAction(() => {
    form.reset({ notes: savedNotes });
    return showEditor();
  });
}
