import { z } from 'zod';
import type { PhotosPort } from '../ports/photos';

interface PhotoLibrary {
  /** Null on iOS, where camera-roll asks for add-only access by itself. */
  androidApiLevel: number | null;
  requestStoragePermission: () => Promise<boolean>;
  saveAsset: (uri: string) => Promise<unknown>;
  openSettings: () => Promise<void>;
}

const LAST_API_LEVEL_NEEDING_PERMISSION = 28;

const accessDenied = z.object({
  code: z.enum(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED']),
});

// Under iOS add-only access, camera-roll saves the photo and then rejects, because it cannot read
// it back. A real failure has the same code, but carries the domain of the error from Photos.
const savedButUnreadable = z.object({
  code: z.literal('E_UNABLE_TO_SAVE'),
  domain: z.literal('RCTErrorDomain'),
});

export function createPhotos(library: PhotoLibrary): PhotosPort {
  const { androidApiLevel, requestStoragePermission, saveAsset, openSettings } = library;
  const needsPermission =
    androidApiLevel !== null && androidApiLevel <= LAST_API_LEVEL_NEEDING_PERMISSION;

  return {
    async save(images, onSaved) {
      if (needsPermission && !(await requestStoragePermission())) return 'denied';
      for (const [index, { uri }] of images.entries()) {
        try {
          await saveAsset(uri);
        } catch (error) {
          if (accessDenied.safeParse(error).success) return 'denied';
          if (!savedButUnreadable.safeParse(error).success) throw error;
        }
        onSaved?.(index + 1);
      }
      return 'saved';
    },
    openSettings,
  };
}
