import { DateTimePickerAndroid, type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { Refusal } from '@sesafar/contract';
import { MAX_FILE_BYTES, type DocumentType } from '@sesafar/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type PermissionResponse,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { UploadSheet } from '@/components/account/documents/UploadSheet';
import { createAuth } from '@/lib/auth';
import { i18n } from '@/lib/i18n';
import { phoneServices } from '@/platform/phone';
import { expireSession } from '@/stores/session';
import { openSession } from '../stand-ins/fake-accounts';
import type { FakeServer } from '../stand-ins/fake-server';
import { createMemoryFiles } from '../stand-ins/memory-files';
import { aDocument, aUser } from '../stand-ins/records';
import { letTimePass, press, renderApp, type } from './render-app';

const mockResize = jest.fn();
const mockBitmaps = { held: 0 };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const picture = { width: 3000, height: 4000, saveAsync: () => Promise.resolve({ uri: 'file:///redrawn.jpg' }) };
  function hold(bitmap: object): object {
    mockBitmaps.held += 1;
    return { ...bitmap, release: () => (mockBitmaps.held -= 1) };
  }
  const manipulate = (uri: string) =>
    hold({
      resize: mockResize,
      renderAsync: async () => (uri.endsWith('hdr.heic') ? Promise.reject(new Error('Context lost')) : hold(picture)),
    });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

function allowCamera(granted: boolean): void {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

function offerFile(name: string, mimeType: string, size: number): void {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: `file:///${name}`, name, mimeType, size, lastModified: 0 }],
  });
}

beforeEach(() => {
  mockResize.mockClear();
  allowCamera(true);
  offerFile('scan.pdf', 'application/pdf', 2_000_000);
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///shot.heic', width: 3000, height: 4000 }] });
});

async function openSheet(documentType: DocumentType): Promise<{ server: FakeServer; onClose: jest.Mock }> {
  const user = aUser();
  const onClose = jest.fn();
  const screens = { sheet: () => <UploadSheet traveller={user} type={documentType} onClose={onClose} /> };
  const { privateFiles } = createMemoryFiles();
  const { server } = await renderApp({ user, link: '/sheet', screens, services: { privateFiles } });
  return { server, onClose };
}

async function pickDate(label: RegExp, date: Date): Promise<void> {
  const event = { type: 'set' } as DateTimePickerEvent;
  await press(label);
  if (Platform.OS === 'android') {
    act(() => void jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onChange?.(event, date));
  } else {
    fireEvent(screen.getByTestId('date-wheels'), 'change', event, date);
    await press('Done');
  }
}

test('a HEIC picture is sent as a smaller JPEG', async () => {
  offerFile('paspor.heic', 'image/heic', 12_000_000);
  const { server } = await openSheet('visa');
  await press('Choose a file');
  await press('Upload');
  expect(mockResize).toHaveBeenCalledWith({ height: 2400 });
  expect(server.callsTo('uploadFile')).toMatchObject([{ input: { file: { name: 'paspor.jpg', type: 'image/jpeg' } } }]);
});

test('an HDR screenshot is taken from the library as a JPEG, and no bitmap is kept, even after a failure', async () => {
  jest.mocked(launchImageLibraryAsync).mockImplementation(async (options) => {
    const fileName = options?.preferredAssetRepresentationMode === 'compatible' ? 'hdr.jpeg' : 'hdr.heic';
    return { canceled: false, assets: [{ uri: `file:///${fileName}`, fileName, width: 1206, height: 2622 }] };
  });
  offerFile('hdr.heic', 'image/heic', 900_000);
  await openSheet('visa');
  await press('Choose a file');
  await screen.findByText(/^That file could not be opened/);
  await press(i18n.t('choosePhoto', { ns: 'upload' }));
  await screen.findByText('hdr.jpg');
  expect(mockBitmaps.held).toBe(0);
});

test('a passport is sent only with its number and expiry date', async () => {
  const { server, onClose } = await openSheet('passport');
  await press('Take a photo');
  await press('Upload');
  expect(await screen.findAllByText('Fill this in')).toHaveLength(2);
  expect(server.callsTo('uploadFile')).toEqual([]);

  await type('Passport number', 'x 123 4567');
  await pickDate(/Expiry date/, new Date(2034, 7, 12));
  await press('Upload');
  expect(server.data.documents).toMatchObject([{ type: 'passport', passportNo: 'X1234567', expiryDate: '2034-08-12' }]);
  expect(onClose).toHaveBeenCalled();
});

test('a denied camera falls back to the file picker', async () => {
  allowCamera(false);
  await openSheet('visa');
  await press('Take a photo');
  expect(await screen.findByText('scan.pdf')).toBeOnTheScreen();
});

test('a file that is too large or of the wrong type is refused with the reason', async () => {
  offerFile('scan.pdf', 'application/pdf', MAX_FILE_BYTES + 1);
  const { server } = await openSheet('visa');
  await press('Choose a file');
  await press('Upload');
  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  expect(server.callsTo('uploadFile')).toEqual([]);

  server.handle({ uploadFile: () => Promise.reject(new Refusal('file_type')) });
  await press('Change file');
  await press('Take a photo');
  await press('Upload');
  expect(await screen.findByText('The file must be JPEG, PNG or PDF.')).toBeOnTheScreen();
});

async function openDocuments() {
  const user = aUser();
  const { privateFiles, kept } = createMemoryFiles();
  const app = await renderApp({ user, link: '/documents', services: { privateFiles } });
  await screen.findByRole('button', { name: /Photo/ });

  async function setOnline(online: boolean): Promise<void> {
    act(() => app.server.setOnline(online));
    await letTimePass(5000);
  }
  return { ...app, user, kept, setOnline };
}

async function queuePhoto() {
  const app = await openDocuments();
  await app.setOnline(false);
  await press(/Photo/);
  await press('Take a photo');
  await press('Upload when online');
  await screen.findByText('Queued');
  return app;
}

describe('the queue', () => {
  test('keeps a photo through a restart, and sends its own copy once', async () => {
    const { server, restart, kept, setOnline } = await queuePhoto();
    await restart();
    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    const [copy] = kept;

    await setOnline(true);
    await restart();
    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(server.callsTo('uploadFile')).toMatchObject([{ input: { file: { uri: copy } } }]);
    expect(server.callsTo('addDocument')).toHaveLength(1);
    expect(kept.size).toBe(0);
  });

  test('has the file before a dead connection is tried, so closing the app loses nothing', async () => {
    const { server, restart } = await openDocuments();
    server.handle({ uploadFile: () => new Promise(() => undefined) });
    await press(/Photo/);
    await press('Take a photo');
    await press('Upload');
    server.handle({ uploadFile: () => ({ fileKey: crypto.randomUUID() }) });
    await restart();
    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(server.callsTo('uploadFile')).toHaveLength(2);
  });

  test('asks before an old file replaces one that was filed meanwhile', async () => {
    const { server, user, setOnline } = await queuePhoto();
    const addDocument = jest
      .fn()
      .mockRejectedValueOnce(new Refusal('edited_meanwhile'))
      .mockResolvedValue(aDocument(user));
    server.handle({ addDocument });
    await setOnline(true);
    expect(await screen.findByRole('button', { name: 'Keep the newer' })).toBeOnTheScreen();
    await press('Use this file');
    await letTimePass(1000);
    expect(addDocument.mock.calls.map(([{ replaces }]) => replaces)).toEqual([null, undefined]);
  });

  test('takes over after a lost reply, with the same key and without sending the bytes again', async () => {
    const { server } = await openDocuments();
    server.loseNextReply('addDocument');
    await press(/Photo/);
    await press('Take a photo');
    await press('Upload');
    expect(await screen.findByText('In review')).toBeOnTheScreen();

    const [lost, ...retried] = server.callsTo('addDocument');
    expect(retried).toEqual([lost]);
    expect(server.callsTo('uploadFile')).toHaveLength(1);
  });

  test('sends the bytes again if the server has dropped them meanwhile', async () => {
    const { server, user, setOnline } = await queuePhoto();
    const addDocument = jest
      .fn()
      .mockRejectedValueOnce(new Refusal('server_error'))
      .mockRejectedValueOnce(new Refusal('invalid_request', { field: 'fileKey' }))
      .mockResolvedValue(aDocument(user));
    server.handle({ addDocument });
    await setOnline(true);
    await letTimePass(5000);
    expect(server.callsTo('uploadFile')).toHaveLength(2);
    expect(addDocument).toHaveBeenCalledTimes(3);
    expect(screen.queryByText(/^(Queued|Not sent)$/)).toBeNull();
  });

  test('shows why a file was refused, and does not try it again', async () => {
    const { server, restart, setOnline } = await queuePhoto();
    server.handle({ uploadFile: () => Promise.reject(new Refusal('file_type')) });
    await setOnline(true);
    await restart();
    expect(await screen.findByText('The file must be JPEG, PNG or PDF.')).toBeOnTheScreen();
    expect(server.callsTo('uploadFile')).toHaveLength(1);
  });

  test('is named in a warning at sign-out, and wiped by it', async () => {
    const { restart, kept } = await queuePhoto();
    await restart('/profile');
    await press(/^\W*Sign out\W*$/);
    expect(await screen.findByText(/A document has not been uploaded yet/)).toBeOnTheScreen();
    await press('Yes, sign out');
    expect(kept.size).toBe(0);
  });

  test('is neither shown to nor sent as the next account on the device', async () => {
    const { server, restart, setOnline } = await queuePhoto();
    act(expireSession);
    const next = openSession(server.data, aUser({ name: 'Budi Hartono' }));
    await act(() => createAuth(phoneServices('')).signIn(next));
    await setOnline(true);
    await restart();
    expect(await screen.findAllByText('None')).toHaveLength(4);
    expect(server.callsTo('uploadFile')).toEqual([]);
  });
});

describe('when the system ends the app behind the camera', () => {
  async function endBehindCamera(): Promise<FakeServer> {
    const { server, restart } = await openDocuments();
    await press(/Passport/);
    await press('Choose a file');
    await type('Passport number', 'X1234567');
    await press('Change file');
    jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => undefined));
    await press('Take a photo');
    await restart('/settings');
    return server;
  }

  test('the form comes back with the photo and what was typed', async () => {
    jest
      .mocked(getPendingResultAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///shot.jpg', width: 3000, height: 4000 }] });
    const server = await endBehindCamera();
    await pickDate(/Expiry date/, new Date(2034, 7, 12));
    await press('Upload');
    expect(server.data.documents).toMatchObject([{ type: 'passport', passportNo: 'X1234567' }]);
  });

  test('the form offers to retake a photo that was lost', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(null);
    await endBehindCamera();
    expect(await screen.findByText(/the photo was lost/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });
});

test('replacing a rejected other document names it, and keeps its label', async () => {
  const { server, user, restart } = await openDocuments();
  const rejected = aDocument(user, { type: 'other', label: 'KTP', state: 'rejected', rejectReason: 'Blurred' });
  server.data.documents.push(rejected);
  await restart();
  await press(/^Replace: KTP/);
  await press('Take a photo');
  await press('Upload');
  await letTimePass(1000);
  expect(server.callsTo('addDocument')).toMatchObject([{ input: { label: 'KTP', replaces: rejected.id } }]);
});
