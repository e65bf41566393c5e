import type { Linking } from 'react-native';
import type { LinksPort } from '../ports/links';

// Declared in Info.plist and AndroidManifest.xml, without which `canOpenURL` cannot see WeChat.
const WECHAT = 'weixin://';

export function createLinks(linking: typeof Linking): LinksPort {
  return {
    initial: async () => (await linking.getInitialURL()) ?? null,
    subscribe(listener) {
      const subscription = linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    async open(url) {
      await linking.openURL(url);
    },
    async openWeChat() {
      if (!(await linking.canOpenURL(WECHAT))) return 'notInstalled';
      await linking.openURL(WECHAT);
      return 'opened';
    },
  };
}
