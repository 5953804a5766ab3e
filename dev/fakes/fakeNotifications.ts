import type { Notice, Notifications } from '@/services/notifications/notifications';
import { Fragment } from 'react';

/** Records the notices and renders none. */
export class FakeNotifications implements Notifications {
  readonly Root = Fragment;
  readonly notices: Notice[] = [];

  readonly showNotice = (notice: Notice): void => {
    this.notices.push(notice);
  };
}
