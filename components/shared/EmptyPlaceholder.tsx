import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface EmptyPlaceholderProps {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** In a lower window, in points at the default font size, the icon would hide the action. */
const MIN_ICON_WINDOW_HEIGHT = 480;

/** Fills the rest of a screen that has nothing to list. */
export function EmptyPlaceholder(props: EmptyPlaceholderProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerClassName="grow justify-center p-4"
    >
      <EmptyCard {...props} />
    </ScrollView>
  );
}

/** Says that a list is empty, and what to do next. */
export function EmptyCard({
  title,
  message,
  icon,
  illustration,
  action,
}: EmptyPlaceholderProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View className="items-center gap-4 rounded-card border border-dashed border-input-outline bg-card px-6 py-7">
      {illustration}
      {icon && height / fontScale >= MIN_ICON_WINDOW_HEIGHT && (
        <View className="h-16 w-16 items-center justify-center rounded-full bg-brand-soft">
          <Icon name={icon} size={32} colour="brand" />
        </View>
      )}
      <View className="w-full max-w-72 gap-2">
        <Text role="heading" variant="heading-md" className="text-center">
          {title}
        </Text>
        <Text colour="foreground-secondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} className="min-w-36" />}
    </View>
  );
}
