import { useObservable, useValue } from '@legendapp/state/react';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { Button } from '@/components/Button';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { SwitchRow } from '@/components/menus/SwitchRow';
import { Notice } from '@/components/Notice';
import { SheetContent } from '@/components/overlays/SheetContent';
import { OversizeFooter } from '@/features/export/OversizeFooter';
import { PrivacyNotice } from '@/features/export/PrivacyNotice';
import { type ShareFormat, ShareFormatChoice } from '@/features/export/ShareFormatChoice';
import { usePackagePreview } from '@/features/export/usePackagePreview';
import { csvExporter } from '@/plugins/exporters/CsvExporter';
import { packageExporter } from '@/plugins/exporters/PackageExporter';
import type { ExportRequest } from '@/systems/export/ExportRunner';
import type { PackageVariant } from '@/systems/export/PackagePreview';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { getSkippedPicturesMessage } from '@/systems/messages/ExportErrorMessages';

const CSV_REQUEST: ExportRequest = { exporter: csvExporter, pictureScope: 'none' };

interface ShareListSheetProps {
  list: PlantListDetails;
  onShare(request: ExportRequest): void;
}

function createPackageRequest(variant: PackageVariant, includeLocations: boolean): ExportRequest {
  return {
    exporter: packageExporter,
    pictureScope: includeLocations ? 'withLocations' : 'withoutLocations',
    maxPictureEdgeLength: variant.maxPictureEdgeLength,
  };
}

export function ShareListSheet({ list, onShare }: ShareListSheetProps) {
  const format$ = useObservable<ShareFormat>('fullSize');
  const includeLocations$ = useObservable(false);
  const format = useValue(format$);
  const includeLocations = useValue(includeLocations$);
  const preview = usePackagePreview(list.id);

  const isPackage = format !== 'csv';
  const variant = isPackage ? preview?.[format] : undefined;
  const { sensitivePictureCount = 0, missingPictureCount = 0 } = preview ?? {};
  const withheldLocationCount = isPackage && includeLocations ? sensitivePictureCount : 0;
  const selectFormat = (nextFormat: ShareFormat) => format$.set(nextFormat);

  const footer = variant?.isOversized ? (
    <OversizeFooter canReduce={!preview?.reducedSize.isOversized} onSelect={selectFormat} />
  ) : (
    <>
      {list.markerCount + withheldLocationCount > 0 && (
        <PrivacyNotice
          privateMarkerCount={list.privateMarkerCount}
          withheldLocationCount={withheldLocationCount}
        />
      )}
      <Button
        label="Share"
        icon={Share}
        isBusy={isPackage && !preview}
        onPress={() =>
          onShare(variant ? createPackageRequest(variant, includeLocations) : CSV_REQUEST)
        }
      />
    </>
  );

  return (
    <SheetContent title={`Share ${list.name}`} footer={footer}>
      <ShareFormatChoice
        list={list}
        preview={preview}
        selectedFormat={format}
        onSelect={selectFormat}
      />
      {isPackage && list.pictureCount > 0 && (
        <MenuGroup>
          <SwitchRow
            label="Include where pictures were taken"
            isChecked={includeLocations}
            onChange={(isChecked) => includeLocations$.set(isChecked)}
          />
        </MenuGroup>
      )}
      {isPackage && missingPictureCount > 0 && (
        <Notice
          tone="warning"
          icon={ImageOff}
          {...getSkippedPicturesMessage(missingPictureCount)}
        />
      )}
    </SheetContent>
  );
}
