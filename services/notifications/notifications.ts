import type { ComponentType, ReactElement } from 'react';

export interface Notice {
  kind: 'success' | 'info' | 'warning' | 'error';
  title: string;
  message?: string;
}

export interface Notifications {
  /** Wraps the app and renders its notices. */
  Root: ComponentType<{ children: ReactElement }>;
  showNotice(notice: Notice): void;
}
