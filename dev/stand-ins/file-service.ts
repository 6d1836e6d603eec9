import type { FileService } from '../../src/core/services';

export const fileService: FileService = {
  pickSpreadsheet: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files![0]!;
        resolve({ name: file.name, sizeBytes: file.size, formDataValue: file });
      };
      input.click();
    }),
  async saveFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    return true;
  },
};
