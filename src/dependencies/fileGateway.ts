export interface PickedFile {
  name: string;
  byteCount: number;
  /** Separate from picking, so that an oversized file is refused without being read. */
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileGateway {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet. Resolves in the same way whether or not the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that picking and sharing leave behind. */
  deleteCachedFiles(): Promise<void>;
}
