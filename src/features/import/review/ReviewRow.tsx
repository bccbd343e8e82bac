import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PlantLookupButton } from '@/features/dictionary/links/PlantLookupButton';

interface ReviewRowProps {
  /** Adds the plant's links. Omitted for a row that names no plant. */
  scientificName?: string;
  children: ReactNode;
}

export function ReviewRow({ scientificName, children }: ReviewRowProps) {
  return (
    <View className="flex-row px-4">
      <View accessible className="flex-1 flex-row items-center gap-3 py-1.5">
        {children}
      </View>
      {scientificName !== undefined && (
        <View className="-mr-4 flex-row">
          <PlantLookupButton scientificName={scientificName} />
        </View>
      )}
    </View>
  );
}
