import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import type { MenuItem } from '@/components/menus/MenuRow';
import { useMenu } from '@/components/overlays/useMenu';
import { useFileChoice } from '@/features/import/useFileChoice';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useRuntime';
import { shareImportTemplate } from '@/systems/import/ImportTemplate';

/** Returns a function that offers the ways to import a list. */
export function useImportMenu(): () => Promise<void> {
  const services = useServices();
  const showMenu = useMenu();
  const chooseFile = useFileChoice();
  const shareTemplate = useAction(() => shareImportTemplate(services));

  const importItems: MenuItem[] = [
    {
      label: 'Import CSV',
      detail: 'Your own spreadsheet, with a column of scientific names',
      icon: FileSpreadsheet,
      onPress: () => chooseFile('csv'),
    },
    {
      label: 'Import herbarium CSV',
      detail: 'A CSV or zip from SEINet, CCH2, GBIF, iDigBio, PNW Herbaria or iNaturalist',
      icon: Landmark,
      onPress: () => chooseFile('herbarium'),
    },
    {
      label: 'Import a shared list',
      detail: 'A zip that someone sent from Florula',
      icon: Package,
      onPress: () => chooseFile('shared'),
    },
  ];
  const templateItem: MenuItem = {
    label: 'Share a template CSV',
    detail: 'To fill in on your computer',
    icon: Share,
    onPress: shareTemplate,
  };

  return () => showMenu('Import a list', [importItems, [templateItem]]);
}
