import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import type { FileService } from '../core/services';

/** The picker reports a cancellation as a rejection. */
async function resolveNullOnCancel<Result>(
  dialog: Promise<Result>,
): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export function createFileService(): FileService {
  return {
    async pickSpreadsheet() {
      // Some Android document providers report a CSV file as plain text or XLS.
      const type = [types.xlsx, types.csv, types.plainText, types.xls].flat();
      const files = await resolveNullOnCancel(pick({ type }));
      if (!files) {
        return null;
      }
      const [file] = files;
      const name = file.name ?? 'addresses';
      return {
        name,
        sizeBytes: file.size,
        formDataValue: {
          uri: file.uri,
          name,
          // Android's networking module rejects a part without a content type.
          type: file.type ?? 'application/octet-stream',
        },
      };
    },

    async saveFile({ name, mimeType, content }) {
      const temporaryPath = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
      const base64Content = fromByteArray(new Uint8Array(content));
      await BlobUtil.fs.writeFile(temporaryPath, base64Content, 'base64');
      try {
        const savedFiles = await resolveNullOnCancel(
          saveDocuments({
            sourceUris: [encodeURI(`file://${temporaryPath}`)],
            fileName: name,
            mimeType,
            copy: true,
          }),
        );
        const writeError = savedFiles?.[0].error;
        if (writeError) {
          throw new Error(`Cannot save ${name}: ${writeError}`);
        }
        return savedFiles !== null;
      } finally {
        // The file holds gate codes.
        await BlobUtil.fs.unlink(temporaryPath);
      }
    },
  };
}
