import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Package from 'lucide-react-native/icons/package';
import { View } from 'react-native';
import { FileSummary } from '@/features/import/FileSummary';
import type { ImportReview } from '@/features/import/readImportReview';
import { CountCard } from '@/features/import/review/CountCard';
import { formatCount, formatNumber, joinDetails } from '@/utils/formatText';

const KIND_LABELS = { csv: 'Plant CSV', herbarium: 'Herbarium export', shared: 'Shared list' };

function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** The file and its counts. A shared list has no rows, so it counts markers and pictures. */
export function DraftSummary({ review }: { review: ImportReview }) {
  const { kind, fileName, rowsOk, rowsFailed } = review.job;
  const { list, plants, markers, pictures } = review.draft;
  const hasRows = kind !== 'shared';
  const newPlantCount = review.plants.filter((plant) => plant.isNew).length;

  return (
    <>
      <FileSummary
        icon={hasRows ? FileSpreadsheet : Package}
        fileName={fileName}
        detail={joinDetails(
          KIND_LABELS[kind],
          hasRows ? formatCount(rowsOk + rowsFailed, 'row') : list.place
        )}
      />
      <View className="flex-row flex-wrap gap-2">
        {hasRows && <CountCard count={rowsOk} label={pluralizeNoun(rowsOk, 'valid row')} />}
        <CountCard
          count={plants.length}
          label={`${pluralizeNoun(plants.length, 'plant')}, ${formatNumber(newPlantCount)} new`}
          countClassName="text-accent"
        />
        {hasRows ? (
          <CountCard
            count={rowsFailed}
            label={pluralizeNoun(rowsFailed, 'error')}
            countClassName={rowsFailed > 0 ? 'text-danger' : 'text-content-muted'}
          />
        ) : (
          <>
            <CountCard count={markers.length} label={pluralizeNoun(markers.length, 'marker')} />
            <CountCard count={pictures.length} label={pluralizeNoun(pictures.length, 'picture')} />
          </>
        )}
      </View>
    </>
  );
}
