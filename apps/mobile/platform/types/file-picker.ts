export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** `body` is what this platform's `FormData` takes as a file. */
export type PickedSheet = PickedFile & { body: Blob };

/** Each answers `null`, or an empty list, when the user backs out. */
export interface FilePicker {
  takePhoto: () => Promise<PickedFile | null | 'denied'>;
  chooseFile: () => Promise<PickedFile | null>;
  choosePictures: (limit: number) => Promise<PickedFile[]>;
  chooseSheet: () => Promise<PickedSheet | null>;
  /** The photo that was taken while Android had ended the app behind the camera. */
  recoverPhoto?: () => Promise<PickedFile | null>;
  /** Where the photo library is kept apart from files, as on a phone. */
  choosePhoto?: () => Promise<PickedFile | null>;
}
