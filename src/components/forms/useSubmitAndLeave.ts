import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useConfirmation } from '@/components/overlays/useConfirmation';
import { useAction } from '@/hooks/useAction';

/**
 * Connects a form to its screen. `submitForm` validates, calls `saveFields` and dispatches the
 * navigation action that it returns; null stays on the form. Any other way of leaving, including
 * Android's back and the iOS swipe, first asks about unsaved changes. `leaveScreen` does not ask.
 */
export function useSubmitAndLeave<Values extends FieldValues, Fields>(
  form: UseFormReturn<Values, unknown, Fields>,
  saveFields: (fields: Fields) => Promise<NavigationAction | null>
) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeaving = useRef(false);

  function leaveScreen(action: NavigationAction) {
    isLeaving.current = true;
    navigation.dispatch(action);
  }

  const submitForm = useAction(
    form.handleSubmit(async (fields) => {
      // The button can still be tapped during the transition that follows a save.
      const action = isLeaving.current ? null : await saveFields(fields);
      if (action) {
        leaveScreen(action);
      }
    })
  );

  const confirmDiscard = useAction(async (action: NavigationAction) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      detail: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) {
      leaveScreen(action);
    }
  });

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (isLeaving.current) {
      navigation.dispatch(data.action);
    } else {
      confirmDiscard(data.action);
    }
  });

  return { submitForm, leaveScreen };
}
