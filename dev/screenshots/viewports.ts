interface Viewport {
  size: { width: number; height: number };
  /** The safe-area insets: status bar, notch and home bar. */
  insets: { top?: number; right?: number; bottom?: number; left?: number };
}

export const VIEWPORTS: Record<string, Viewport> = {
  phone: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { size: { width: 320, height: 568 }, insets: { top: 20 } },
  large: { size: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  landscape: { size: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { size: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};
