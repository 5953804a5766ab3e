import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { getPressableClassName } from '@/components/ui/pressableClassName';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Replaces the title and subtitle that a screen reader announces for a pressable row. */
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-3 py-2.5';

export function ListItem({
  title,
  subtitle,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" colour="foreground-secondary" />,
  accessibilityLabel,
  isDestructive = false,
  isDisabled = false,
}: ListItemProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && (
        <View
          className={`h-9 w-9 items-center justify-center rounded-control ${isDestructive ? 'bg-danger-soft' : 'bg-brand-soft'}`}
        >
          <Icon name={icon} size={20} colour={isDestructive ? 'danger' : 'brand'} />
        </View>
      )}
      {leading}
      <View className="flex-1">
        <Text
          variant="heading-sm"
          colour={isDestructive ? 'danger' : 'foreground'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? <Text colour="foreground-secondary">{subtitle}</Text> : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? title}
      aria-valuetext={accessibilityLabel === undefined ? subtitle : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} ${getPressableClassName(isDisabled)}`}
    >
      {content}
    </Pressable>
  );
}
