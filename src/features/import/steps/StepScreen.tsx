import File from 'lucide-react-native/icons/file';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BackButton } from '@/components/BackButton';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { FileSummary } from '@/features/import/FileSummary';

interface StepScreenProps {
  fileName: string;
  children: ReactNode;
}

/** The layout of Import Review until it has a draft. */
export function StepScreen({ fileName, children }: StepScreenProps) {
  return (
    <Screen>
      <NavigationBar title="Review import" leading={<BackButton kind="close" />} />
      <ScrollView contentContainerClassName="grow gap-4 px-4 pb-12">
        <FileSummary icon={File} fileName={fileName} />
        {children}
      </ScrollView>
    </Screen>
  );
}
