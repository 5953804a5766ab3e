import { Text } from '@/components/ui/Text';
import { noticeColours } from '@/constants/theme';
import type { Notice, Notifications } from '@/services/services';
import { createRef, useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const NOTICE_DURATION_MS = 3000;

const rootRef = createRef<{ setNotice: (notice: Notice) => void }>();

function NoticeRoot({ children }: { children: ReactElement }): ReactElement {
  const insets = useSafeAreaInsets();
  const [notice, setNotice] = useState<Notice | null>(null);
  useImperativeHandle(rootRef, () => ({ setNotice }), []);

  useEffect(() => {
    const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [notice]);

  return (
    <View className="flex-1">
      {children}
      {notice && (
        <View
          role="status"
          className="pointer-events-none absolute inset-x-3 z-[10000] mt-1.5 flex-row items-center gap-3 rounded-card bg-foreground p-3"
          style={{ top: insets.top }}
        >
          <View
            className="h-3 w-3 rounded-full"
            style={{ backgroundColor: noticeColours[notice.kind] }}
          />
          <View className="flex-1">
            <Text variant="heading-sm" colour="card">
              {notice.title}
            </Text>
            {notice.message ? <Text colour="card">{notice.message}</Text> : null}
          </View>
        </View>
      )}
    </View>
  );
}

/** Stands in for react-native-alert-notification, whose root component crashes in a browser. */
export const browserNotifications: Notifications = {
  Root: NoticeRoot,
  showNotice: (notice) => rootRef.current?.setNotice(notice),
};
