import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';

export function NoMatchState({ children }: { children?: ReactNode }) {
  return (
    <EmptyState
      icon={SearchX}
      title="No plants match"
      detail="Try the first letters of a scientific name, a common name or a family."
    >
      {children}
    </EmptyState>
  );
}
