/** Bytes from the server, or a file that is already on the device. */
export type FileContents = Blob | { uri: string };

/** One account's files. A name holds no slash, and ends in the extension by which a phone tells the type. */
export interface PrivateFolder {
  /** An address that the app can show or upload from. It may change between launches, so save the name instead. */
  find: (name: string) => Promise<string | null>;
  /** Keeps the file whole or not at all, and gives its address. */
  keep: (name: string, contents: FileContents) => Promise<string>;
  list: () => Promise<string[]>;
  remove: (name: string) => Promise<void>;
  wipe: () => Promise<void>;
}

/** Storage that only the app can read, and that clearing its cache leaves alone. Signing out wipes the account's folder. */
export type PrivateFiles = (accountId: string) => PrivateFolder;

/** Hands a file to the user: a download in a browser, the share sheet on a phone. */
export type SaveFile = (contents: FileContents, as: { fileName: string; mediaType: string }) => Promise<void>;

export interface PdfViewProps {
  uri: string;
  title: string;
}
