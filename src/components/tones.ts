import type { ColorToken } from '@/theme/palettes';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export interface ToneStyle {
  backgroundClassName: string;
  textClassName: string;
  color: ColorToken;
}

/** A tinted background with the text and icon colour that contrasts with it. */
export const TONES: Record<Tone, ToneStyle> = {
  neutral: {
    backgroundClassName: 'bg-surface-raised',
    textClassName: 'text-content-muted',
    color: 'content-muted',
  },
  success: {
    backgroundClassName: 'bg-accent-subtle',
    textClassName: 'text-accent',
    color: 'accent',
  },
  warning: {
    backgroundClassName: 'bg-warning-subtle',
    textClassName: 'text-warning',
    color: 'warning',
  },
  danger: {
    backgroundClassName: 'bg-danger-subtle',
    textClassName: 'text-danger',
    color: 'danger',
  },
};
