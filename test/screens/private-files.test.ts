import { Platform } from 'react-native';
import { privateFiles } from '@/platform/phone/private-files';

const mockDisk = new Set<string>();

jest.mock('expo-file-system', () => {
  const { posix } = jest.requireActual<typeof import('node:path')>('node:path');
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = posix.join(...parts.map((part) => (typeof part === 'string' ? part : part.uri)));
    }
    get files() {
      return [...mockDisk].filter((file) => `${file}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.files.length > 0;
    }
    get parentDirectory() {
      return new Entry(this, '..');
    }
    delete() {
      this.files.forEach((file) => mockDisk.delete(file));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: new Entry('/Caches'), document: new Entry('/Documents') } };
});

test('signing out leaves no copy of a passport, wherever choosing or sharing it put one', async () => {
  const others = ['/Documents/private/recitation/001.mp3', '/Caches/ExponentAsset-font.ttf'];
  const copies = [
    '/Documents/private/siti/passport.jpg',
    '/Caches/ImagePicker/1.heic',
    '/Caches/ImageManipulator/2.jpg',
    '/Caches/DocumentPicker/3.pdf',
    '/Caches/outbox/Passport.jpg',
    ...(Platform.OS === 'ios' ? ['/tmp/id.sesafar.app-Inbox/passport.pdf'] : []),
  ];
  for (const file of [...others, ...copies]) mockDisk.add(file);
  expect(await privateFiles('siti').find('passport.jpg')).toBe(copies[0]);

  await privateFiles('siti').wipe();
  expect([...mockDisk]).toEqual(others);
});
