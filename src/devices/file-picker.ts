export type FilePickResult =
  | {status: 'picked'; fileName: string; bytes: Uint8Array}
  | {status: 'too-large'; fileName: string; byteCount: number}
  | {status: 'cancelled'};

export interface FilePicker {
  /**
   * Offers files of any type, because providers mislabel spreadsheets. A file
   * above `maxBytes` is not read. Rejects if the file cannot be read.
   */
  pickFile(options: {maxBytes: number}): Promise<FilePickResult>;
}
