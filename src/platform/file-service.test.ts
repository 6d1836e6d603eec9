import { installFilesDouble } from '../../test/doubles/files.double';
import { startPhoneProcess } from '../../test/doubles/phone-process';
import type { FileService } from '../core/services';

const BYTES = [0x50, 0x4b, 0x00, 0xff];
const OUTPUT_FILE = {
  name: 'mis direcciones.xlsx',
  mimeType: 'application/zip',
  content: new Uint8Array(BYTES).buffer,
};

function launchApp() {
  const system = installFilesDouble(startPhoneProcess('android'));
  const files: FileService = require('./file-service').createFileService();
  return { system, files };
}

it('returns the picked file as a FormData part', async () => {
  expect(await launchApp().files.pickSpreadsheet()).toEqual({
    name: 'route.csv',
    sizeBytes: 120,
    formDataValue: {
      uri: 'content://documents/7',
      name: 'route.csv',
      type: 'text/csv',
    },
  });
});

it('gives a content type to a file that has none', async () => {
  const { system, files } = launchApp();
  system.pickedFile.type = null;
  expect((await files.pickSpreadsheet())?.formDataValue.type).toBe(
    'application/octet-stream',
  );
});

it('a cancelled pick resolves to null', async () => {
  const { system, files } = launchApp();
  system.dialogErrorCode = 'OPERATION_CANCELED';
  expect(await files.pickSpreadsheet()).toBeNull();
});

it('any other picker error rejects', async () => {
  const { system, files } = launchApp();
  system.dialogErrorCode = 'NULL_PRESENTER';
  await expect(files.pickSpreadsheet()).rejects.toThrow('NULL_PRESENTER');
});

it('saves binary content unchanged', async () => {
  const { system, files } = launchApp();
  expect(await files.saveFile(OUTPUT_FILE)).toBe(true);
  expect(system.savedContent).toEqual(Buffer.from(BYTES));
});

it('a cancelled save resolves to false', async () => {
  const { system, files } = launchApp();
  system.dialogErrorCode = 'OPERATION_CANCELED';
  expect(await files.saveFile(OUTPUT_FILE)).toBe(false);
});

it('rejects when the result reports a write error', async () => {
  const { system, files } = launchApp();
  system.writeError = 'No space left on device';
  await expect(files.saveFile(OUTPUT_FILE)).rejects.toThrow('No space left');
});

it.each([null, 'OPERATION_CANCELED', 'NULL_PRESENTER'])(
  'deletes the temporary file when the dialog error is %s',
  async dialogErrorCode => {
    const { system, files } = launchApp();
    system.dialogErrorCode = dialogErrorCode;
    await Promise.allSettled([files.saveFile(OUTPUT_FILE)]);
    expect(system.cacheFiles.size).toBe(0);
  },
);
