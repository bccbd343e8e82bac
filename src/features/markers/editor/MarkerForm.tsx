import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { CoordinateFields } from '@/features/markers/editor/CoordinateFields';
import { KindField } from '@/features/markers/editor/KindField';
import { LocationMap } from '@/features/markers/editor/LocationMap';
import { LocationStatus } from '@/features/markers/editor/LocationStatus';
import { ObservedAtField } from '@/features/markers/editor/ObservedAtField';
import { PlantField } from '@/features/markers/editor/PlantField';
import { useLocationFields } from '@/features/markers/editor/useLocationFields';
import { type MarkerFormProps, useMarkerForm } from '@/features/markers/editor/useMarkerForm';
import { VisibilityField } from '@/features/markers/editor/VisibilityField';
import { useMarkerDeletion } from '@/features/markers/useMarkerDeletion';
import { useAction } from '@/hooks/useAction';

export function MarkerForm(props: MarkerFormProps) {
  const { listId, markerId } = props;
  const { form, submitForm, setKind, setVisibility } = useMarkerForm(props);
  const locationFields = useLocationFields(form);
  const requestDeletion = useAction(useMarkerDeletion());
  const [kind, visibility] = useWatch({ control: form.control, name: ['kind', 'visibility'] });

  function saveMarker() {
    // Tapping Save does not take the focus from a coordinate field.
    locationFields.distributePair();
    submitForm();
  }

  return (
    <FormScreen
      title={markerId ? 'Edit marker' : 'New marker'}
      submitLabel="Save marker"
      onSubmit={saveMarker}
    >
      <KindField kind={kind} onChange={setKind} />
      <View>
        <LocationMap
          listId={listId}
          kind={kind}
          coordinates={locationFields.location}
          onChange={(coordinates) =>
            locationFields.setLocation({ ...coordinates, accuracyM: null, elevationM: null })
          }
        />
        <LocationStatus fields={locationFields} />
        <CoordinateFields form={form} fields={locationFields} />
      </View>
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What to look for"
      />
      <PlantField form={form} listId={listId} />
      <VisibilityField visibility={visibility} onChange={setVisibility} />
      <FormTextField control={form.control} name="notes" label="Notes (optional)" multiline />
      <ObservedAtField form={form} />
      {markerId !== undefined && (
        <Button
          label="Delete marker"
          icon={Trash}
          variant="danger"
          onPress={() => requestDeletion([markerId])}
        />
      )}
    </FormScreen>
  );
}
