import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { useSubmitAndLeave } from '@/components/forms/useSubmitAndLeave';
import { Thumbnail } from '@/components/Thumbnail';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import { pictureCaptionSchema } from '@/systems/pictures/PictureCaptionSchema';
import { setPictureCaption } from '@/systems/pictures/Pictures';
import type { Picture } from '@/types/Models';

export function CaptionForm({ picture }: { picture: Picture }) {
  const database = useDatabase();
  const { showBanner } = useOverlays();
  const form = useForm({
    resolver: zodResolver(pictureCaptionSchema),
    defaultValues: { caption: picture.caption ?? '' },
  });
  const { submitForm } = useSubmitAndLeave(form, async (fields) => {
    await setPictureCaption(database, picture.id, fields);
    showBanner({ tone: 'success', title: 'Caption saved' });
    return StackActions.pop();
  });

  return (
    <FormScreen title="Caption" submitLabel="Save caption" onSubmit={submitForm}>
      <FormTextField
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="What this picture shows"
        autoFocus
        multiline
      />
      {/* Below the field, which must stay in view above the keyboard of a short phone. */}
      <Thumbnail filePath={picture.filePath} className="h-40 w-40 self-center" />
    </FormScreen>
  );
}
