import type { LinkingOptions, NavigationState, PartialState } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { findLinkAddress } from '@/domain/sharing/linkAddress';

import type { RootStackParamList } from './routes';

interface DeepLinkProps {
  linking: LinkingOptions<RootStackParamList>;
  onReady: () => void;
}

/** Returns the NavigationContainer props that open `pindown://p/<id>` and `pindown://c/<id>`. */
export function createDeepLinkProps(): DeepLinkProps {
  // The navigator mounts only once storage has loaded, and would drop a link that came before.
  let isReady = false;
  let openHeldLink: (() => void) | undefined;

  return {
    onReady(): void {
      isReady = true;
      openHeldLink?.();
      // Android keeps the last link while the process lives, and the next launch would reopen it.
      Linking.clearInitialURL();
    },
    linking: {
      prefixes: ['pindown://'],
      config: { initialRouteName: 'Tabs', screens: {} },
      // The default times out after 150 ms.
      getInitialURL: () => Linking.getLinkingURL(),
      subscribe(openLink): () => void {
        const subscription = Linking.addEventListener('url', ({ url }) => {
          Linking.clearInitialURL();
          if (isReady) openLink(url);
          else openHeldLink = (): void => openLink(url);
        });
        return () => subscription.remove();
      },
      getStateFromPath(path): PartialState<NavigationState> | undefined {
        const params = findLinkAddress(path);
        return params ? { routes: [{ name: 'Tabs' }, { name: 'SaveCopy', params }] } : undefined;
      },
    },
  };
}
