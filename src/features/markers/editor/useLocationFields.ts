import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useFixRequest } from '@/features/markers/editor/useFixRequest';
import type { MarkerFormApi } from '@/features/markers/editor/useMarkerForm';
import { useJsonValue } from '@/hooks/useJsonValue';
import { type Axis, splitCoordinatePair } from '@/systems/markers/CoordinateParser';
import {
  buildLocationValues,
  locationFormSchema,
  type MarkerLocation,
} from '@/systems/markers/MarkerFormSchema';

/** Fills the coordinates from GPS, the map or the keyboard. The last two cancel a pending fix. */
export function useLocationFields(form: MarkerFormApi) {
  const { status, requestFix, cancelRequest } = useFixRequest();
  const [lat, lon, sourceLocation] = useWatch({
    control: form.control,
    name: ['lat', 'lon', 'sourceLocation'],
  });
  const parseResult = locationFormSchema.safeParse({ lat, lon, sourceLocation });

  function setText(axis: Axis, text: string, shouldDirty = true) {
    form.setValue(axis, text, { shouldDirty, shouldValidate: form.getFieldState(axis).invalid });
  }

  function setLocation(location: MarkerLocation, shouldDirty = true) {
    const values = buildLocationValues(location);
    cancelRequest();
    form.setValue('sourceLocation', values.sourceLocation);
    setText('lat', values.lat, shouldDirty);
    setText('lon', values.lon, shouldDirty);
  }

  /** Spreads a pair of coordinates that is in one field over both. */
  function distributePair() {
    const values = form.getValues();
    const pair = splitCoordinatePair(values.lat) ?? splitCoordinatePair(values.lon);
    if (pair) {
      setText('lat', pair.lat);
      setText('lon', pair.lon);
    }
  }

  function enterText(axis: Axis, text: string) {
    const isKeystroke = Math.abs(text.length - form.getValues(axis).length) === 1;
    cancelRequest();
    setText(axis, text);
    // A pair that is being typed is incomplete until the field is left.
    if (!isKeystroke) {
      distributePair();
    }
  }

  const locateNewMarker = useEffectEvent(() => {
    if (sourceLocation === null) {
      // The user has entered nothing yet, so closing the editor need not ask.
      requestFix((fix) => setLocation(fix, false));
    }
  });
  useEffect(() => locateNewMarker(), []);

  return {
    location: useJsonValue(parseResult.data ?? null),
    fixStatus: status,
    locateMarker: () => requestFix(setLocation),
    setLocation,
    enterText,
    distributePair,
  };
}

export type LocationFieldsApi = ReturnType<typeof useLocationFields>;
