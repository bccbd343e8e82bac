import Images from 'lucide-react-native/icons/images';
import Package from 'lucide-react-native/icons/package';
import Table from 'lucide-react-native/icons/table';
import { View } from 'react-native';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { RadioRow } from '@/components/menus/RadioRow';
import { getPublicMarkerCount } from '@/features/export/exportCounts';
import type { PackagePreview } from '@/systems/export/PackagePreview';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { formatByteSize } from '@/utils/formatByteSize';
import { formatCount, joinDetails } from '@/utils/formatText';

export type ShareFormat = 'fullSize' | 'reducedSize' | 'csv';

interface ShareFormatChoiceProps {
  list: PlantListDetails;
  preview: PackagePreview | undefined;
  selectedFormat: ShareFormat;
  onSelect(format: ShareFormat): void;
}

function describeContents(list: PlantListDetails): string {
  return [
    formatCount(list.plantCount, 'plant'),
    formatCount(getPublicMarkerCount(list), 'marker'),
    formatCount(list.pictureCount, 'picture'),
  ].join(', ');
}

export function ShareFormatChoice({
  list,
  preview,
  selectedFormat,
  onSelect,
}: ShareFormatChoiceProps) {
  const fullSize = preview && formatByteSize(preview.fullSize.sizeBytes);
  const reducedSize = preview && `About ${formatByteSize(preview.reducedSize.sizeBytes)}`;

  function getRadioProps(format: ShareFormat) {
    return { isChecked: format === selectedFormat, onPress: () => onSelect(format) };
  }

  return (
    <View role="radiogroup" aria-label="What to share">
      <MenuGroup>
        <RadioRow
          icon={Package}
          label={joinDetails('Whole list', fullSize)}
          detail={describeContents(list)}
          {...getRadioProps('fullSize')}
        />
        {list.pictureCount > 0 && (
          <RadioRow
            icon={Images}
            label="With smaller pictures"
            detail={reducedSize ?? 'Measuring…'}
            {...getRadioProps('reducedSize')}
          />
        )}
        <RadioRow
          icon={Table}
          label="CSV files only"
          detail="Plants and markers, for a spreadsheet"
          {...getRadioProps('csv')}
        />
      </MenuGroup>
    </View>
  );
}
