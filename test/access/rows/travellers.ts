import { newEmail, picture } from '../../support/given';
import { admin, bookers, idOf, row, users } from '../row';
import type { Scene } from '../scene';

const newDocument = (s: Scene) => idOf(s.given.document(s.owner, 'visa'));

export const travellerRows = [
  row('listTravellers', bookers),
  row('addTraveller', bookers, () => ({ name: 'Yusuf' })),
  row('updateTraveller', ['owner'], (s) => ({ id: s.mother.id, kinship: 'Ibu' })),
  row('removeTraveller', ['owner'], (s) => idOf(s.owner.addTraveller({ name: 'Yusuf' }))),

  row('uploadFile', users, async () => ({ file: new File([await picture()], 'scan.png') })),
  row('getFile', ['owner', 'admin'], (s) => ({ key: s.passport.fileKey })),
  row('listDocuments', bookers),
  row('listDocuments', bookers, (s) => ({ travellerId: s.owner.id }), { of: 'asking for the owner' }),
  row('addDocument', bookers, async (s, caller) => ({ type: 'photo', fileKey: await s.given.file(caller) })),
  row(
    'addDocument',
    ['owner'],
    async (s, caller) => ({ type: 'photo', fileKey: await s.given.file(caller), travellerId: s.owner.id }),
    { of: 'for the owner' },
  ),
  row('addDocument', ['owner'], async (s) => ({ type: 'photo', fileKey: await s.given.file(s.owner) }), {
    of: "with the owner's file",
  }),
  row('deleteDocument', ['owner'], newDocument),
  row('listQueuedDocuments', admin, () => ({ limit: 100 })),
  row('verifyDocument', admin, newDocument),
  row('reopenDocument', admin, async (s) => idOf(s.admin.verifyDocument(await newDocument(s)))),
  row('rejectDocument', admin, async (s) => ({ ...(await newDocument(s)), rejectReason: 'Buram' })),

  row('listFamilyLinks', users),
  row('inviteFamily', bookers, () => ({ target: newEmail() })),
  row('acceptFamilyLink', ['stranger'], (s) => idOf(s.fresh.invitation()), { alone: true }),
  row('updateFamilyLink', ['owner'], async (s) => ({ ...(await idOf(s.fresh.invitation())), canBook: true })),
  row('revokeFamilyLink', ['owner', 'stranger'], (s) => idOf(s.fresh.invitation())),
];
