import { Appearance } from 'react-native';
import type { Settings } from '@/settings/SettingsStore';

/** Applies `appearance` to native views: the date picker and, on iOS, the keyboard and sheets. */
export function setNativeAppearance(appearance: Settings['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
