import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useRef } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { useSubmitAndLeave } from '@/components/forms/useSubmitAndLeave';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import {
  getDefaultVisibility,
  type MarkerFormOutput,
  type MarkerFormValues,
  markerFormSchema,
} from '@/systems/markers/MarkerFormSchema';
import { createMarker, updateMarker } from '@/systems/markers/Markers';
import type { MarkerKind, MarkerVisibility } from '@/types/Models';

export type MarkerFormApi = UseFormReturn<MarkerFormValues, unknown, MarkerFormOutput>;

export interface MarkerFormProps {
  listId: string;
  /** Omitted for a new marker. */
  markerId?: string;
  draft: MarkerFormValues;
}

export function useMarkerForm({ listId, markerId, draft }: MarkerFormProps) {
  const database = useDatabase();
  const { showBanner } = useOverlays();
  const form: MarkerFormApi = useForm({
    resolver: zodResolver(markerFormSchema),
    defaultValues: draft,
  });
  // The type sets the visibility only while nobody has decided it, so none turns public unasked.
  const isVisibilityDecided = useRef(markerId !== undefined);

  const { submitForm } = useSubmitAndLeave(form, async (fields) => {
    if (markerId === undefined) {
      await createMarker(database, listId, fields);
    } else {
      await updateMarker(database, markerId, fields);
    }
    showBanner({ tone: 'success', title: 'Marker saved' });
    return StackActions.pop();
  });

  function setKind(kind: MarkerKind) {
    form.setValue('kind', kind, { shouldDirty: true });
    if (!isVisibilityDecided.current) {
      form.setValue('visibility', getDefaultVisibility(kind), { shouldDirty: true });
    }
  }

  function setVisibility(visibility: MarkerVisibility) {
    isVisibilityDecided.current = true;
    form.setValue('visibility', visibility, { shouldDirty: true });
  }

  return { form, submitForm, setKind, setVisibility };
}
