import { Refusal, type Session, type User } from '@sesafar/contract';
import { CODE_RESEND_SECONDS, targetKind } from '@sesafar/rules';
import { findById, onePage, ownedBy, type FakeData, type FakeHandlers } from './fake-data';
import { aDocument, aUser, newId } from './records';

export function openSession(data: FakeData, user: User): Session {
  const session = { accessToken: `access-${newId()}`, refreshToken: `refresh-${newId()}`, user };
  if (!data.users.includes(user)) data.users.push(user);
  data.accessTokens.set(session.accessToken, user.id);
  data.refreshTokens.set(session.refreshToken, user.id);
  return session;
}

export function accountHandlers(data: FakeData): FakeHandlers {
  let lastCode = 123_455;
  return {
    getSignInOptions: () => ({ phonePrefixes: ['+62', '+966'] }),
    requestCode({ email = '', phone: target = email }) {
      data.codes.set(target, String(++lastCode));
      return { target, resendAfterSeconds: CODE_RESEND_SECONDS };
    },
    verifyCode({ target, code }) {
      if (data.codes.get(target) !== code) throw new Refusal('invalid_code');
      data.codes.delete(target);
      const kind = targetKind(target);
      return openSession(
        data,
        data.users.find((user) => user[kind] === target) ?? aUser({ name: '', email: null, [kind]: target }),
      );
    },
    refreshSession({ refreshToken }) {
      if (data.endedTokens.includes(refreshToken)) throw new Refusal('unauthorized', { ended: true });
      if (!data.refreshTokens.has(refreshToken)) throw new Refusal('unauthorized');
      return openSession(data, findById(data.users, data.refreshTokens.get(refreshToken)));
    },
    signOut: ({ refreshToken }) => void data.refreshTokens.delete(refreshToken),

    getMe: (_, viewer) => viewer,
    updateMe: (changes, viewer) => Object.assign(viewer, changes),
    listTravellers: (_, viewer) => onePage([{ ...viewer, kinship: '' }]),

    uploadFile: () => ({ fileKey: newId() }),
    listDocuments: (_, viewer) => onePage(ownedBy(viewer, data.documents)),
    addDocument(details, viewer) {
      const added = aDocument(viewer, { expiryDate: null, passportNo: null, ...details });
      const kept = data.documents.filter(
        ({ type, travellerId }) => type === 'other' || type !== added.type || travellerId !== added.travellerId,
      );
      data.documents = [...kept, added];
      return added;
    },

    getWallet: (_, viewer) => ({ balanceIdr: ownedBy(viewer, data.walletTx)[0]?.balanceAfter ?? 0 }),
    listWalletTx: (_, viewer) => onePage(ownedBy(viewer, data.walletTx)),
    listNotifications: (_, viewer) => onePage(ownedBy(viewer, data.notifications)),
    countUnreadNotifications: (_, viewer) => ({
      unread: ownedBy(viewer, data.notifications).filter(({ read }) => !read).length,
    }),
  };
}
