import type { PhoneProcess } from './phone-process';

/** Follows RNDocumentPickerModule.kt and the `fs` API of react-native-blob-util. */
export function installFilesDouble(phone: PhoneProcess) {
  const double = {
    cacheFiles: new Map<string, Buffer>(),
    savedContent: null as Buffer | null,
    dialogErrorCode: null as string | null,
    writeError: null as string | null,
    pickedFile: {
      uri: 'content://documents/7',
      name: 'route.csv' as string | null,
      type: 'text/csv' as string | null,
      size: 120,
    },
  };

  function showDialog() {
    if (double.dialogErrorCode) {
      const code = double.dialogErrorCode;
      throw Object.assign(new Error(code), { code });
    }
  }

  phone.registerNativeModule('RNDocumentPicker', {
    async pick() {
      showDialog();
      return [double.pickedFile];
    },
    async saveDocument({ sourceUris }: { sourceUris: string[] }) {
      showDialog();
      return { sourceUris };
    },
    async writeDocuments({ sourceUris }: { sourceUris: [string] }) {
      const path = decodeURI(sourceUris[0]).replace('file://', '');
      double.savedContent = double.cacheFiles.get(path) ?? null;
      return [{ uri: 'content://documents/8', error: double.writeError }];
    },
  });

  jest.doMock('react-native-blob-util', () => ({
    fs: {
      dirs: { CacheDir: '/cache' },
      async writeFile(path: string, data: string, encoding: BufferEncoding) {
        double.cacheFiles.set(path, Buffer.from(data, encoding));
      },
      async unlink(path: string) {
        double.cacheFiles.delete(path);
      },
    },
  }));

  return double;
}
