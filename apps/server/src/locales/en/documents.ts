import type { DocumentType } from '@sesafar/rules';
import type { Message } from '..';

interface Decided {
  type: DocumentType;
  name: string;
  reason: string;
}

const names: Record<DocumentType, string> = {
  passport: 'Passport',
  photo: 'Photo',
  vaccination: 'Vaccination certificate',
  visa: 'Visa',
  other: 'Document',
};

export const documents = {
  names,
  verified: ({ type, name }: Decided): Message => ({
    title: `${names[type]} verified`,
    body: `${names[type]} of ${name || 'your traveller'}: checked, and in order.`,
  }),
  rejected: ({ type, name, reason }: Decided): Message => ({
    title: `${names[type]} rejected`,
    body: `${names[type]} of ${name || 'your traveller'}: please send a new one. Reason: ${reason}`,
  }),
};
