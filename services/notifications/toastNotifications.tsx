import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { ALERT_TYPE, AlertNotificationRoot, Toast } from 'react-native-alert-notification';

import { colours, fontFamilies, noticeColours, typeScale } from '@/constants/theme';

import type { Notice, Notifications } from '../services';

const ALERT_TYPES: Record<Notice['kind'], ALERT_TYPE> = {
  success: ALERT_TYPE.SUCCESS,
  info: ALERT_TYPE.INFO,
  warning: ALERT_TYPE.WARNING,
  error: ALERT_TYPE.DANGER,
};

const TOAST_COLOURS = {
  card: colours.foreground,
  label: colours.card,
  overlay: colours.foreground,
  success: noticeColours.success,
  info: noticeColours.info,
  warning: noticeColours.warning,
  danger: noticeColours.error,
};

/** A toast covers the screen's header, so it stays no longer than it takes to read. */
const TITLE_DURATION_MS = 2500;
const MESSAGE_DURATION_MS = 5000;

const styles = StyleSheet.create({
  title: {
    fontFamily: fontFamilies.semibold,
    fontWeight: 'normal',
    fontSize: typeScale['heading-sm'][0],
  },
  message: { fontFamily: fontFamilies.regular, fontSize: typeScale.paragraph[0] },
});

function ToastRoot({ children }: { children: ReactElement }): ReactElement {
  return (
    <AlertNotificationRoot
      theme="light"
      colors={[TOAST_COLOURS, TOAST_COLOURS]}
      toastConfig={{ titleStyle: styles.title, textBodyStyle: styles.message }}
    >
      {children}
    </AlertNotificationRoot>
  );
}

function showNotice({ kind, title, message }: Notice): void {
  // A toast that replaces a visible one inherits its timer. Unmounting that one first restarts it.
  Toast.hide();
  requestAnimationFrame(() =>
    Toast.show({
      type: ALERT_TYPES[kind],
      title,
      textBody: message,
      autoClose: message ? MESSAGE_DURATION_MS : TITLE_DURATION_MS,
      onPress: Toast.hide,
    }),
  );
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

export const toastNotifications: Notifications = { Root: ToastRoot, showNotice };
