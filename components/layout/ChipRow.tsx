import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** One line of chips inside a screen's padding. It scrolls to both edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -mb-1.5 mt-0.5 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
