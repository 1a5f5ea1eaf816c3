/** A generated name in the app's own folder, never a path: the folder can move between launches. */
export type FileName = string;

export interface OpenFile {
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  /** Overwrites in place, without copying the file. The bytes may be buffered until `close`. */
  write: (offset: number, bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/** The app's own folder, which the system does not purge. */
export interface Files {
  /** The app deletes every listed file that it does not know, so a device keeps its own scratch files elsewhere. */
  list: () => Promise<FileName[]>;
  /** Null when there is no such file. */
  size: (name: FileName) => Promise<number | null>;
  open: (name: FileName) => Promise<OpenFile>;
  /** An address that an `<Image>` can show. Null when there is no such file. */
  imageUri: (name: FileName) => Promise<string | null>;
  /** Does nothing when there is no such file. */
  remove: (name: FileName) => Promise<void>;
  freeBytes: () => Promise<number>;
}
