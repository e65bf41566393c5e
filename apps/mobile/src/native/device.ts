// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as documents from '@react-native-documents/picker';
import * as Sentry from '@sentry/react-native';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import { getLocales } from 'react-native-localize';
import Share from 'react-native-share';
import { v4 } from 'uuid';
import { version } from '../../package.json';
import type { DevicePorts } from '../ports/device-ports';
import type { SkiaKit } from '../ports/skia';
import { createFiles } from './files';
import { createLinks } from './links';
import { createMonitoring } from './monitoring';
import { createPhotos } from './photos';
import { createPickers } from './pickers';
import { createShare } from './share';
import { createForeground, createNetwork } from './signals';
import { createSecureStorage, createStorage } from './storage';

async function loadSkia(): Promise<SkiaKit> {
  const library = await import('@shopify/react-native-skia');
  return {
    ...library,
    // Given no fonts, a Paragraph uses the system's, and falls back among them for Chinese.
    paragraphBuilder: (style) => library.Skia.ParagraphBuilder.Make(style),
    fontFamilies: [Platform.OS === 'ios' ? 'PingFang SC' : 'sans-serif'],
  };
}

/**
 * Hands each native library to its adapter. The libraries load only on a phone, so this file alone
 * imports them, and the adapters' decisions can be tested anywhere.
 */
export function createNativeDevice(sentryDsn: string | undefined): DevicePorts {
  const randomId = (): string => v4();
  const files = createFiles(BlobUtil, randomId);

  return {
    share: createShare(Share, Platform.OS),
    photos: createPhotos({
      androidApiLevel: Platform.OS === 'android' ? Platform.Version : null,
      requestStoragePermission: async () =>
        (await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) ===
        'granted',
      saveAsset: (uri) => CameraRoll.saveAsset(uri, { type: 'photo' }),
      openSettings: () => Linking.openSettings(),
    }),
    clipboard: {
      read: () => Clipboard.getString(),
      write: (text) => Promise.resolve(Clipboard.setString(text)),
    },
    pickers: createPickers({ launchImageLibrary, documents }, files),
    files,
    storage: createStorage(createAsyncStorage('huoyuan')),
    secureStorage: createSecureStorage(
      Keychain,
      createStorage(createAsyncStorage('keychain-keys')),
    ),
    network: createNetwork(NetInfo),
    foreground: createForeground(AppState),
    links: createLinks(Linking),
    skia: { load: loadSkia },
    monitoring: createMonitoring(Sentry, {
      dsn: sentryDsn,
      release: `huoyuan-${Platform.OS}@${version}`,
      integrations: () => [
        Sentry.reactNativeErrorHandlersIntegration(),
        Sentry.createReactNativeRewriteFrames(),
        Sentry.dedupeIntegration(),
      ],
    }),
    deviceLanguage: () => getLocales()[0]?.languageTag ?? 'en',
    randomId,
  };
}
