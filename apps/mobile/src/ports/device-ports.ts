import type { ClipboardPort } from './clipboard';
import type { FilesPort } from './files';
import type { LinksPort } from './links';
import type { MonitoringPort } from './monitoring';
import type { PhotosPort } from './photos';
import type { PickersPort } from './pickers';
import type { SharePort } from './share';
import type { ForegroundPort, NetworkPort } from './signals';
import type { SkiaPort } from './skia';
import type { SecureStoragePort, StoragePort } from './storage';

/** All that the app needs of the device. An entry point hands it in. */
export interface DevicePorts {
  share: SharePort;
  photos: PhotosPort;
  clipboard: ClipboardPort;
  pickers: PickersPort;
  files: FilesPort;
  storage: StoragePort;
  secureStorage: SecureStoragePort;
  network: NetworkPort;
  foreground: ForegroundPort;
  links: LinksPort;
  skia: SkiaPort;
  monitoring: MonitoringPort;
  /** A BCP 47 tag, such as `zh-Hans-CN`. */
  deviceLanguage: () => string;
  /** A version 4 UUID from the system's secure generator. */
  randomId: () => string;
}
