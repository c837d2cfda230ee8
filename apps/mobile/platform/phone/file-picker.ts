import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { FilePicker, PickedFile } from '../types/file-picker';

/** A passport's small print stays sharp at this size, and the file is about 1 MB. */
const LONGEST_SIDE_PX = 2400;
const JPEG_QUALITY = 0.85;

/** Has iOS hand over a JPEG. expo-image-manipulator cannot draw the 10-bit HEIC of an HDR screenshot. */
const fromLibrary: ImagePicker.ImagePickerOptions = {
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** A camera's photo takes 50 to 200 MB when decoded, which would stay until JavaScript next collects its garbage. */
async function releasing<Bitmap extends { release: () => void }, Result>(
  bitmap: Bitmap,
  work: (bitmap: Bitmap) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await work(bitmap);
  } finally {
    bitmap.release();
  }
}

/** Every picture is drawn again whatever its name says, because the server cannot read HEIC. */
async function toJpeg(uri: string, name: string): Promise<PickedFile> {
  const saved = await releasing(ImageManipulator.manipulate(uri), async (picture) => {
    await releasing(await picture.renderAsync(), ({ width, height }) => {
      if (Math.max(width, height) > LONGEST_SIDE_PX)
        picture.resize(width > height ? { width: LONGEST_SIDE_PX } : { height: LONGEST_SIDE_PX });
    });
    return releasing(await picture.renderAsync(), (drawn) =>
      drawn.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    );
  });
  return {
    uri: saved.uri,
    name: `${name.replace(/\.\w+$/, '')}.jpg`,
    mimeType: 'image/jpeg',
    sizeBytes: new File(saved.uri).size,
  };
}

async function firstPhoto({ assets }: ImagePicker.ImagePickerResult): Promise<PickedFile | null> {
  const photo = assets?.[0];
  return photo ? toJpeg(photo.uri, photo.fileName ?? 'photo') : null;
}

async function chooseDocument(type: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type })).assets?.[0];
  if (!file) return null;
  // Android will not send a file that has no type.
  const { uri, name, mimeType = 'application/octet-stream', size = 0 } = file;
  return { uri, name, mimeType, sizeBytes: size };
}

export const filePicker: FilePicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? firstPhoto(await ImagePicker.launchCameraAsync()) : 'denied';
  },

  async recoverPhoto() {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending && 'assets' in pending ? firstPhoto(pending) : null;
  },
  choosePhoto: async () => firstPhoto(await ImagePicker.launchImageLibraryAsync(fromLibrary)),

  async choosePictures(limit) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      ...fromLibrary,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    const pictures: PickedFile[] = [];
    // One at a time: ten decoded camera photos would not fit in memory.
    for (const { uri, fileName } of assets ?? []) pictures.push(await toJpeg(uri, fileName ?? 'photo'));
    return pictures;
  },

  async chooseFile() {
    const file = await chooseDocument(['image/*', 'application/pdf']);
    return file?.mimeType.startsWith('image/') ? toJpeg(file.uri, file.name) : file;
  },

  async chooseSheet() {
    // Android's apps give a CSV any of half a dozen types.
    const file = await chooseDocument(['*/*']);
    return file && { ...file, body: await readFile(file) };
  },
};

/** React Native's `FormData` streams a file from its address, where a browser's takes a `Blob`. */
export function readFile({ uri, name, mimeType }: PickedFile): Promise<Blob> {
  return Promise.resolve({ uri, name, type: mimeType } as unknown as Blob);
}
