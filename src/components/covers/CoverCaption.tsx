import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PictureGradient } from '@/components/covers/PictureGradient';

const GRADIENT_OPACITIES = [0, 0.4, 0.6, 0.7, 0.8];

interface CoverCaptionProps {
  /** False for the tinted tile, which is dark enough without a gradient. */
  hasPicture: boolean;
  children: ReactNode;
}

/** White text at the bottom of a `CoverImage`, on a gradient that grows with the text. */
export function CoverCaption({ hasPicture, children }: CoverCaptionProps) {
  return (
    <View className="-mt-12 px-4 pb-3 pt-14">
      {hasPicture && <PictureGradient opacities={GRADIENT_OPACITIES} />}
      {children}
    </View>
  );
}
