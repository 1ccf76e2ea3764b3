export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  onProgress?(fraction: number): void;
}

export interface FileReply {
  status: number;
  /** With lower-case names. */
  headers: Record<string, string>;
}

/** The app's private files, which are kept out of backups. Paths are relative, with `/`. */
export interface Files {
  /**
   * Saves the reply's body whatever its status, making folders as needed.
   * Fails with `storage_full`, or with `offline` when the whole reply didn't arrive.
   */
  download(request: FileRequest, path: string): Promise<FileReply>;
  exists(path: string): Promise<boolean>;
  /** Replaces any file already at `to`. */
  move(from: string, to: string): Promise<void>;
  readText(path: string): Promise<string>;
  /** An address that `Image`, the PDF viewer and the share sheet can open. */
  uri(path: string): Promise<string>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
}
