import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColourName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const TONES = {
  warning: { className: 'bg-warning-soft', colour: 'warning', icon: 'alert-outline' },
  danger: { className: 'bg-danger-soft', colour: 'danger', icon: 'alert-circle-outline' },
  info: { className: 'bg-brand-soft', colour: 'brand', icon: 'information-outline' },
} satisfies Record<string, { className: string; colour: ColourName; icon: IconName }>;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
  /** For a message of a few words: the action is an outlined button that stays beside it. */
  isCompact?: boolean;
}

/** An inline message that stays for as long as its cause does. */
export function Banner({
  message,
  title,
  tone = 'warning',
  action,
  isCompact = false,
}: BannerProps): ReactElement {
  const { className, colour, icon } = TONES[tone];
  const basisClassName = useIsLargeText() ? 'basis-72' : 'basis-48';
  useAnnouncement(title ?? message);
  return (
    <View className={`flex-row flex-wrap items-center justify-end rounded-card px-3 ${className}`}>
      <View
        className={`shrink grow flex-row gap-2 py-3 ${isCompact ? 'basis-24' : basisClassName}`}
      >
        <Icon name={icon} size={20} colour={colour} />
        <View accessible role="alert" className="flex-1">
          {title ? (
            <Text weight="semibold" colour={colour}>
              {title}
            </Text>
          ) : null}
          <Text weight={title ? 'regular' : 'medium'} colour={colour}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'secondary' : 'text'}
          className={isCompact ? '-mr-2 my-1 ml-1' : ''}
        />
      )}
    </View>
  );
}
