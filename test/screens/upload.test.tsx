import { DateTimePickerAndroid, type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { Refusal } from '@sesafar/contract';
import { MAX_FILE_BYTES, type DocumentType } from '@sesafar/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync, type PermissionResponse } from 'expo-image-picker';
import { Platform } from 'react-native';
import { UploadSheet } from '@/components/documents/UploadSheet';
import type { FakeServer } from '../stand-ins/fake-server';
import { aUser } from '../stand-ins/records';
import { letTimePass, press, renderApp, type } from './render-app';

const mockResize = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const picture = { width: 3000, height: 4000, saveAsync: () => Promise.resolve({ uri: 'file:///redrawn.jpg' }) };
  const manipulate = () => ({ resize: mockResize, renderAsync: () => Promise.resolve(picture) });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

function allowCamera(granted: boolean): void {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

function offerFile(name: string, mimeType: string, size: number): void {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({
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
  const { server } = await renderApp({ user, link: '/sheet', screens });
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
  expect(server.callsTo('uploadFile')).toMatchObject([
    { input: { file: { uri: 'file:///redrawn.jpg', name: 'paspor.jpg', type: 'image/jpeg' } } },
  ]);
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

test('a retry after a lost reply carries the same idempotency key, and a later request a new one', async () => {
  const { server } = await openSheet('photo');
  server.loseNextReply('addDocument');
  await press('Take a photo');
  await press('Upload');
  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  await press('Upload');
  await press('Upload');

  const [lost, retried, later] = server.callsTo('addDocument').map(({ idempotencyKey }) => idempotencyKey);
  expect(retried).toBe(lost);
  expect(later).not.toBe(lost);
  expect(server.callsTo('uploadFile')).toHaveLength(1);
});

test('a change made offline fails at once, and is not sent when the network returns', async () => {
  const { server } = await openSheet('photo');
  await press('Take a photo');
  act(() => server.setOnline(false));
  await press('Upload');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();

  act(() => server.setOnline(true));
  await letTimePass(5000);
  expect(server.callsTo('uploadFile')).toEqual([]);
});
