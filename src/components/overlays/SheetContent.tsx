import type { ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';

interface SheetContentProps {
  title: string;
  /** Set when `children` show the title themselves. */
  isTitleHidden?: boolean;
  children: ReactNode;
  /** Buttons that stay in view while `children` scroll. */
  footer?: ReactNode;
}

/** The standard layout for the content passed to `showSheet`. */
export function SheetContent({
  title,
  isTitleHidden = false,
  children,
  footer,
}: SheetContentProps) {
  return (
    <View role="dialog" aria-label={title} className="shrink">
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3.5 px-4"
      >
        {!isTitleHidden && (
          <Text role="heading" className="text-xl font-semibold text-content">
            {title}
          </Text>
        )}
        {children}
      </ScrollView>
      {footer && <View className="gap-3 px-4 pt-4">{footer}</View>}
    </View>
  );
}
