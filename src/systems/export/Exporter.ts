import type { ListExport } from '@/systems/export/ListExport';
import type { TaskMonitor } from '@/systems/tasks/Tasks';
import type { Services } from '@/types/Services';

/** What an exporter may use. It has no database, so it cannot read a private marker. */
export interface ExportJob {
  services: Pick<Services, 'files' | 'imageEditor'>;
  /** An empty temporary directory. */
  outputDirectory: string;
  monitor: TaskMonitor;
  /** Limit in pixels for the longer edge of a packaged picture. Omitted for the full size. */
  maxPictureEdgeLength?: number;
}

export interface ExportResult {
  /** Files for the share sheet, or a page for the print dialog. */
  output: { paths: string[]; mimeType: string } | { html: string };
  /** Pictures that were left out because their file is missing or damaged. */
  skippedPictureCount?: number;
}

export interface Exporter {
  exportList(listExport: ListExport, job: ExportJob): Promise<ExportResult>;
}

/** An exporter with its own item in the list menu. */
export interface MenuExporter extends Exporter {
  label: string;
  /** One sentence that tells the user what the output is for. */
  description: string;
  hasPlants: boolean;
  /** Set when the user may choose to add thumbnails. */
  maxThumbnailCount?: number;
}
