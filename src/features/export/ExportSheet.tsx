import { useObservable, useValue } from '@legendapp/state/react';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { SwitchRow } from '@/components/menus/SwitchRow';
import { SheetContent } from '@/components/overlays/SheetContent';
import { formatPublicMarkerCount, getPublicMarkerCount } from '@/features/export/exportCounts';
import type { MenuFormat } from '@/features/export/menuFormats';
import { PrivacyNotice } from '@/features/export/PrivacyNotice';
import type { ExportRequest } from '@/systems/export/ExportRunner';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { formatCount, joinDetails } from '@/utils/formatText';

interface ExportSheetProps extends MenuFormat {
  list: PlantListDetails;
  /** Receives no request when there is nothing to export. */
  onClose(request?: ExportRequest): void;
}

function describeThumbnails(list: PlantListDetails, maxThumbnailCount: number): string {
  return Math.min(list.plantCount, list.pictureCount) > maxThumbnailCount
    ? `For the first ${formatCount(maxThumbnailCount, 'plant')} with a picture`
    : 'The latest picture of each plant';
}

/** Shows what a format includes and leaves out, before it is exported. */
export function ExportSheet({ list, exporter, icon, onClose }: ExportSheetProps) {
  const { label, description, hasPlants, maxThumbnailCount } = exporter;
  const includeThumbnails$ = useObservable(false);
  const includeThumbnails = useValue(includeThumbnails$);
  const pictureScope = includeThumbnails ? 'withoutLocations' : 'none';
  const isEmpty = !hasPlants && getPublicMarkerCount(list) === 0;
  const hasLabelledPictures = list.pictureCount > list.unlabelledPictureCount;

  const footer = (
    <>
      {list.markerCount > 0 && <PrivacyNotice privateMarkerCount={list.privateMarkerCount} />}
      {isEmpty ? (
        <Button label="Close" variant="secondary" onPress={onClose} />
      ) : (
        <Button label={label} onPress={() => onClose({ exporter, pictureScope })} />
      )}
    </>
  );

  return (
    <SheetContent title={label} footer={footer}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={isEmpty ? 'neutral' : 'success'} />
        <View className="flex-1">
          <Text className="text-base font-semibold text-content">
            {joinDetails(
              hasPlants && formatCount(list.plantCount, 'plant'),
              formatPublicMarkerCount(list)
            )}
          </Text>
          <Text className="text-sm text-content-muted">
            {isEmpty ? 'Add a public marker to this list, then export it.' : description}
          </Text>
        </View>
      </View>
      {maxThumbnailCount !== undefined && hasLabelledPictures && (
        <MenuGroup>
          <SwitchRow
            label="Include thumbnails"
            detail={describeThumbnails(list, maxThumbnailCount)}
            isChecked={includeThumbnails}
            onChange={(isChecked) => includeThumbnails$.set(isChecked)}
          />
        </MenuGroup>
      )}
    </SheetContent>
  );
}
