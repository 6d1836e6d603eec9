export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  /** The value that `FormData.append` takes to upload this file. */
  formDataValue: Blob | { uri: string; name: string; type: string };
}

export interface OutputFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Resolves to false when the user cancels. */
  saveFile(file: OutputFile): Promise<boolean>;
}
