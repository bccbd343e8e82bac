import type { LucideIcon } from 'lucide-react-native';
import type { ColorToken } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ icon: Glyph, color = 'content', size = 20 }: IconProps) {
  const palette = usePalette();
  return <Glyph aria-hidden color={palette[color]} size={size} style={{ flexShrink: 0 }} />;
}
