import { Refusal } from '@sesafar/contract';
import { MAX_FILE_BYTES, type DocumentType } from '@sesafar/rules';
import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { UploadSheet } from '@/components/documents/UploadSheet';
import type { FilePicker, PickedFile } from '@/platform/types/file-picker';
import type { FakeServer } from '../stand-ins/fake-server';
import { aUser } from '../stand-ins/records';
import { letTimePass, press, renderApp, type } from './render-app';

const photo: PickedFile = { uri: 'file:///photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 900_000 };
const scan: PickedFile = {
  uri: 'file:///scan.pdf',
  name: 'scan.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2_000_000,
};

async function openSheet(
  documentType: DocumentType,
  picker: Partial<FilePicker> = {},
): Promise<{ server: FakeServer; onClose: jest.Mock }> {
  const user = aUser();
  const onClose = jest.fn();
  const { server } = await renderApp({
    user,
    link: '/sheet',
    screens: { sheet: () => <UploadSheet traveller={user} type={documentType} onClose={onClose} /> },
    services: {
      filePicker: { takePhoto: () => Promise.resolve(photo), chooseFile: () => Promise.resolve(scan), ...picker },
      DatePicker: ({ label, value, onChange }) => (
        <TextInput aria-label={label} value={value} onChangeText={onChange} />
      ),
    },
  });
  return { server, onClose };
}

test('a passport is sent only with its number and expiry date', async () => {
  const { server, onClose } = await openSheet('passport');
  await press('Take a photo');
  await press('Upload');
  expect(await screen.findAllByText('Fill this in')).toHaveLength(2);
  expect(server.callsTo('uploadFile')).toEqual([]);

  await type('Passport number', 'x 123 4567');
  await type('Expiry date', '2034-08-12');
  await press('Upload');
  expect(server.data.documents).toMatchObject([{ type: 'passport', passportNo: 'X1234567', expiryDate: '2034-08-12' }]);
  expect(onClose).toHaveBeenCalled();
});

test('a denied camera falls back to the file picker', async () => {
  await openSheet('visa', { takePhoto: () => Promise.resolve('denied') });
  await press('Take a photo');
  expect(await screen.findByText('scan.pdf')).toBeOnTheScreen();
});

test('a file that is too large or of the wrong type is refused with the reason', async () => {
  const { server } = await openSheet('visa', {
    chooseFile: () => Promise.resolve({ ...scan, sizeBytes: MAX_FILE_BYTES + 1 }),
  });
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
