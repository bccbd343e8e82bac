import { Linking } from 'react-native';
import type { Links } from '@/types/services/Links';

export function createLinksAdapter(): Links {
  return {
    openUrl: (url) => Linking.openURL(url),
    canOpenUrl: (url) => Linking.canOpenURL(url),
    openAppSettings: () => Linking.openSettings(),
  };
}
