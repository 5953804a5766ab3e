import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface BannerLayoutProps {
  banner: ReactElement | null;
  children: ReactNode;
}

/** Shows `banner` above `children`, where it covers no control. It takes over their top inset. */
export function BannerLayout({ banner, children }: BannerLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {banner && (
        <View
          style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          <View className="w-full max-w-content self-center px-4 pt-2">{banner}</View>
        </View>
      )}
      <SafeAreaInsetsContext value={banner ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
