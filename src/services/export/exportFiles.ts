interface ExportFileWriter {
  writeBytes: (bytes: Uint8Array) => void;
  close: () => void;
}

/** The files in the app's cache that wait to be shared. Every method throws when it fails. */
export interface ExportFiles {
  /** Creates an empty file, replacing any file named `fileName`. */
  createFile: (fileName: string) => ExportFileWriter;
  /** Opens the share sheet. Resolves when it closes, whether or not the user chose a target. */
  shareFile: (fileName: string, mimeType: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (fileName: string) => void;
  deleteAllFiles: () => void;
}
