import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';

export function NoMarkersState({ children }: { children?: ReactNode }) {
  return (
    <EmptyState
      icon={MapPin}
      title="No markers yet"
      detail="Mark a plant, a trailhead or a parking spot, and find it again without a signal."
    >
      {children}
    </EmptyState>
  );
}
