import { Linking } from 'react-native';
import type { LinksAdapter } from '../PlatformAdapters';

export const links: LinksAdapter = {
  subscribeToUrls(listener) {
    Linking.getInitialURL().then(
      (url) => url !== null && listener(url),
      () => undefined,
    );
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
