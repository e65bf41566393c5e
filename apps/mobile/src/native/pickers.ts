import type * as Documents from '@react-native-documents/picker';
import type { ImageLibraryOptions, launchImageLibrary } from 'react-native-image-picker';
import type { LocalFile } from '../ports/files';
import type { PickersPort } from '../ports/pickers';
import { safeFileName } from './file-paths';
import type { NativeFiles } from './files';

interface PickerLibraries {
  launchImageLibrary: typeof launchImageLibrary;
  documents: typeof Documents;
}

const UNKNOWN_TYPE = 'application/octet-stream';

/** The picker on iOS calls a JPEG `image/jpg`, which is no media type. */
function mediaType(reported = UNKNOWN_TYPE): string {
  return reported === 'image/jpg' ? 'image/jpeg' : reported;
}

export function createPickers(
  { launchImageLibrary, documents }: PickerLibraries,
  files: Pick<NativeFiles, 'adopt'>,
): PickersPort {
  async function pickMedia(options: ImageLibraryOptions): Promise<LocalFile[]> {
    const { assets = [], errorCode } = await launchImageLibrary({
      ...options,
      // Turns HEIC, which the server cannot read, into JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(`The picker failed: ${errorCode}`);
    return Promise.all(
      assets
        // Android before 13 ignores the limit.
        .slice(0, options.selectionLimit)
        .flatMap(({ uri, fileName = '', type }) =>
          uri ? [files.adopt(uri, { name: fileName, type: mediaType(type) })] : [],
        ),
    );
  }

  async function pickSpreadsheet(): Promise<LocalFile> {
    const { xlsx, xls, csv, plainText } = documents.types;
    const [picked] = await documents.pick({ type: [xlsx, xls, csv, plainText].flat() });
    const name = picked.name ?? '';
    // Android gives a `content://` address, which is no file until it is copied.
    const [copy] = await documents.keepLocalCopy({
      files: [{ uri: picked.uri, fileName: safeFileName(name) }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    return files.adopt(copy.localUri, { name, type: picked.type ?? UNKNOWN_TYPE });
  }

  return {
    // To the library, a limit of 0 means none.
    images: async (limit) =>
      limit > 0 ? pickMedia({ mediaType: 'photo', selectionLimit: limit }) : [],
    video: async () =>
      (await pickMedia({ mediaType: 'video', selectionLimit: 1, formatAsMp4: true }))[0] ?? null,
    spreadsheet: () =>
      pickSpreadsheet().catch((error: unknown) => {
        const { isErrorWithCode, errorCodes } = documents;
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }),
  };
}
