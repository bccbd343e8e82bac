import { type Control, useController } from 'react-hook-form';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { MenuRow } from '@/components/menus/MenuRow';
import { SwitchRow } from '@/components/menus/SwitchRow';
import type { ImportReview } from '@/features/import/readImportReview';
import type { ImportFormValues } from '@/features/import/review/useImportForm';
import type { TableChoices } from '@/systems/import/table/TableDraft';
import { ENCODING_LABELS } from '@/systems/import/table/TextDecoding';

interface DraftOptionsProps {
  review: ImportReview;
  control: Control<ImportFormValues>;
  choices: TableChoices;
  onChangeChoices(choices: TableChoices): void;
}

/** The importer's marker switch, and a row for each earlier answer that asks its question again. */
export function DraftOptions({ review, control, choices, onChangeChoices }: DraftOptionsProps) {
  const { field } = useController({ control, name: 'isMarkerOptionChecked' });
  const markerCount = review.draft.markers.length;
  const markerOption = markerCount > 0 ? review.markerOption : undefined;
  if (!markerOption && !choices.nameColumn && !choices.encoding) {
    return null;
  }

  return (
    <MenuGroup>
      {markerOption && (
        <SwitchRow
          label={markerOption.label}
          detail={markerOption.formatDetail(markerCount, field.value)}
          isChecked={field.value}
          onChange={field.onChange}
        />
      )}
      {choices.nameColumn && (
        <MenuRow
          label="Plant names"
          detail={`From column ${choices.nameColumn.index + 1}`}
          value="Change"
          onPress={() => onChangeChoices({ nameColumn: undefined })}
        />
      )}
      {choices.encoding !== undefined && (
        <MenuRow
          label="Text encoding"
          detail={ENCODING_LABELS[choices.encoding]}
          value="Change"
          onPress={() => onChangeChoices({ encoding: undefined, shouldSkipUndecodedRows: false })}
        />
      )}
    </MenuGroup>
  );
}
