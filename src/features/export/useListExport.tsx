import type { ReactNode } from 'react';
import type { MenuItem } from '@/components/menus/MenuRow';
import { useProgress } from '@/components/overlays/useProgress';
import { ExportSheet } from '@/features/export/ExportSheet';
import { formatPublicMarkerCount } from '@/features/export/exportCounts';
import { MENU_FORMATS } from '@/features/export/menuFormats';
import { ShareListSheet } from '@/features/export/ShareListSheet';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import type { ExportResult } from '@/systems/export/Exporter';
import { type ExportRequest, runExport } from '@/systems/export/ExportRunner';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { getSkippedPicturesMessage } from '@/systems/messages/ExportErrorMessages';

type RenderRequestSheet = (closeSheet: (request?: ExportRequest) => void) => ReactNode;

/** The Share action, and the menu items Export CSV, Export GPX and Print. */
export function useListExport(list: PlantListDetails): {
  shareList(): void;
  exportItems: MenuItem[];
} {
  const runtime = useRuntime();
  const runWithProgress = useProgress();
  const { printer, shareSheet } = runtime.services;
  const { showBanner, showSheet } = runtime.overlays;

  async function deliverResult({ output, skippedPictureCount = 0 }: ExportResult) {
    if ('html' in output) {
      await printer.printHtml(output.html, list.name);
    } else if ((await shareSheet.shareFiles(output.paths, output.mimeType)) === 'shared') {
      showBanner({ tone: 'success', title: 'Shared' });
    }
    if (skippedPictureCount > 0) {
      showBanner({ tone: 'warning', ...getSkippedPicturesMessage(skippedPictureCount) });
    }
  }

  const exportList = useAction(async (renderSheet: RenderRequestSheet) => {
    const request = await showSheet(renderSheet);
    if (request) {
      const result = await runWithProgress(`Preparing ${list.name}`, (monitor) =>
        runExport(runtime, list.id, request, monitor)
      );
      await deliverResult(result);
    }
  });

  return {
    shareList: () =>
      exportList((closeSheet) => <ShareListSheet list={list} onShare={closeSheet} />),
    exportItems: MENU_FORMATS.map((format) => ({
      icon: format.icon,
      label: format.exporter.label,
      value: format.exporter.hasPlants ? undefined : formatPublicMarkerCount(list),
      onPress: () =>
        exportList((closeSheet) => <ExportSheet {...format} list={list} onClose={closeSheet} />),
    })),
  };
}
