import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface MessageCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Replaces one section of a scrolling screen. `EmptyPlaceholder` replaces a whole list. */
export function MessageCard({ icon, title, message, action }: MessageCardProps): ReactElement {
  return (
    <Card className="items-center gap-1.5 p-5">
      <Icon name={icon} size={32} colour="brand" />
      <Text role="heading" variant="heading-sm" className="text-center">
        {title}
      </Text>
      <Text colour="foreground-secondary" className="max-w-72 text-center">
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" className="mt-2" />}
    </Card>
  );
}
