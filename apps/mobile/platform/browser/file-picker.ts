import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import type { FilePicker, PickedFile } from '../types/file-picker';

export const filePicker: FilePicker = {
  async takePhoto() {
    const photo = (await launchCameraAsync()).assets?.[0];
    return photo?.file ? describe(photo.uri, photo.file) : null;
  },

  async chooseFile() {
    // Asked for these types by name, Safari converts HEIC by itself.
    const chosen = (await getDocumentAsync({ type: ['image/jpeg', 'image/png', 'application/pdf'], base64: false }))
      .assets?.[0];
    return chosen?.file ? describe(chosen.uri, chosen.file) : null;
  },

  async chooseSheet() {
    // An .xls is let through, so that its owner is told how to save it.
    const chosen = (await getDocumentAsync({ type: ['.xlsx', '.xlsm', '.xls', '.csv', '.txt'], base64: false }))
      .assets?.[0];
    return chosen?.file
      ? { ...describe(chosen.uri, chosen.file), body: await readFile(describe(chosen.uri, chosen.file)) }
      : null;
  },

  async choosePictures(limit) {
    const { assets } = await getDocumentAsync({
      type: ['image/jpeg', 'image/png'],
      multiple: limit > 1,
      base64: false,
    });
    return (assets ?? []).slice(0, limit).flatMap(({ uri, file }) => (file ? describe(uri, file) : []));
  },
};

function describe(uri: string, { name, type, size }: File): PickedFile {
  return { uri, name, mimeType: type, sizeBytes: size };
}

export async function readFile({ uri, name, mimeType }: PickedFile): Promise<Blob> {
  return new File([await (await fetch(uri)).blob()], name, { type: mimeType });
}
