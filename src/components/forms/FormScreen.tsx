import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BackButton } from '@/components/BackButton';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { KeyboardAvoidingScreen } from '@/components/forms/KeyboardAvoidingScreen';
import { NavigationBar } from '@/components/NavigationBar';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  onSubmit(): void;
  children: ReactNode;
}

/** Scrolling fields above a submit button that stays clear of the keyboard. */
export function FormScreen({ title, submitLabel, onSubmit, children }: FormScreenProps) {
  return (
    <KeyboardAvoidingScreen>
      <NavigationBar title={title} leading={<BackButton kind="close" />} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 px-4 pb-6 pt-2"
      >
        {children}
      </ScrollView>
      <BottomBar>
        <Button label={submitLabel} onPress={onSubmit} className="flex-1" />
      </BottomBar>
    </KeyboardAvoidingScreen>
  );
}
