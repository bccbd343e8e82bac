import type { LucideIcon } from 'lucide-react-native';
import Printer from 'lucide-react-native/icons/printer';
import Route from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import { csvExporter } from '@/plugins/exporters/CsvExporter';
import { gpxExporter } from '@/plugins/exporters/GpxExporter';
import { printExporter } from '@/plugins/exporters/PrintExporter';
import type { MenuExporter } from '@/systems/export/Exporter';

export interface MenuFormat {
  exporter: MenuExporter;
  icon: LucideIcon;
}

export const MENU_FORMATS: MenuFormat[] = [
  { exporter: csvExporter, icon: Table },
  { exporter: gpxExporter, icon: Route },
  { exporter: printExporter, icon: Printer },
];
