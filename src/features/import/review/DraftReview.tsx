import { useObservable, useValue } from '@legendapp/state/react';
import { Text, View } from 'react-native';
import { BackButton } from '@/components/BackButton';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { KeyboardAvoidingScreen } from '@/components/forms/KeyboardAvoidingScreen';
import { NavigationBar } from '@/components/NavigationBar';
import { SegmentedControl } from '@/components/SegmentedControl';
import { VirtualList } from '@/components/VirtualList';
import type { ImportReview } from '@/features/import/readImportReview';
import { DraftOptions } from '@/features/import/review/DraftOptions';
import { DraftSummary } from '@/features/import/review/DraftSummary';
import { ErrorRow } from '@/features/import/review/ErrorRow';
import { PlantPreviewRow } from '@/features/import/review/PlantPreviewRow';
import { useImportForm } from '@/features/import/review/useImportForm';
import type { PlantPreview } from '@/systems/import/DraftPreview';
import type { DraftError } from '@/systems/import/ImportDraft';
import type { TableChoices } from '@/systems/import/table/TableDraft';
import { formatNumber } from '@/utils/formatText';

type Tab = 'plants' | 'errors';
type Row = PlantPreview | DraftError;

interface DraftReviewProps {
  review: ImportReview;
  initialListName: string;
  choices: TableChoices;
  onChangeChoices(choices: TableChoices, typedListName: string): void;
}

function getFootnote(tab: Tab, rowCount: number): string {
  if (tab === 'errors') {
    return rowCount > 0 ? 'Rows with errors are skipped.' : 'Every row can be imported.';
  }
  return rowCount > 0
    ? 'Known plants keep your text and gain any new common names.'
    : 'There are no plants to import.';
}

export function DraftReview({
  review,
  initialListName,
  choices,
  onChangeChoices,
}: DraftReviewProps) {
  const { plants, draft, job } = review;
  const { form, submitForm } = useImportForm(review, initialListName);
  const tab$ = useObservable<Tab>(job.rowsFailed > 0 ? 'errors' : 'plants');
  const tab = useValue(tab$);
  const rows = tab === 'plants' ? plants : draft.errors;

  const header = (
    <View className="gap-3 px-4 pb-2">
      <DraftSummary review={review} />
      <FormTextField
        control={form.control}
        name="name"
        label="List name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <DraftOptions
        review={review}
        control={form.control}
        choices={choices}
        onChangeChoices={(changes) => onChangeChoices(changes, form.getValues('name'))}
      />
      {job.kind !== 'shared' && (
        <SegmentedControl<Tab>
          label="Rows to show"
          options={[
            { value: 'plants', label: `Plants ${formatNumber(plants.length)}` },
            { value: 'errors', label: `Errors ${formatNumber(job.rowsFailed)}` },
          ]}
          value={tab}
          onChange={(nextTab) => tab$.set(nextTab)}
        />
      )}
    </View>
  );

  return (
    <KeyboardAvoidingScreen>
      <NavigationBar title="Review import" leading={<BackButton kind="close" />} />
      <VirtualList<Row>
        rows={rows}
        keyExtractor={(row) =>
          'entry' in row ? `plant ${row.entry.scientificName}` : `row ${row.row}`
        }
        renderRow={(row) =>
          'entry' in row ? <PlantPreviewRow plant={row} /> : <ErrorRow error={row} />
        }
        estimatedItemSize={56}
        header={header}
        footer={
          <Text className="px-4 pb-6 pt-2 text-sm text-content-muted">
            {getFootnote(tab, rows.length)}
          </Text>
        }
      />
      <BottomBar>
        <Button
          label="Confirm"
          isDisabled={job.rowsOk === 0 && job.rowsFailed > 0}
          onPress={submitForm}
          className="flex-1"
        />
      </BottomBar>
    </KeyboardAvoidingScreen>
  );
}
