import { SHOT_YEARS, type CalendarDate, type DocumentType } from '@sesafar/rules';
import type { Message } from '..';
import { describeDays } from '../describe-days';

const { day } = describeDays('en-GB');

interface Decided {
  type: DocumentType;
  label: string | null;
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

const whose = ({ type, label, name }: Decided): string => `${label ?? names[type]} of ${name || 'your traveller'}`;

export const documents = {
  names,
  verified: (document: Decided): Message => ({
    title: `${names[document.type]} verified`,
    body: `${whose(document)}: checked, and in order.`,
  }),
  rejected: (document: Decided): Message => ({
    title: `${names[document.type]} rejected`,
    body: `${whose(document)}: please send a new one. Reason: ${document.reason}`,
  }),
  uploaded: (document: Decided): Message => ({
    title: `${names[document.type]} is being checked again`,
    body: `${whose(document)}: our team is taking another look. You need do nothing for now.`,
  }),
  expires_too_soon: (document: Decided, lastDay: CalendarDate, validUntil: CalendarDate): Message => ({
    title: `${names[document.type]} needs renewing`,
    body: `${whose(document)}: its expiry is ${day(lastDay)}, and to travel it must be valid until ${day(validUntil)}. Send a new one, or correct the date if it is wrong.`,
  }),
  depends_on_vaccine: (document: Decided): Message => ({
    title: 'Check how long the vaccine lasts',
    body: `${whose(document)}: the shot will be over ${SHOT_YEARS.sure} years old, and only a conjugate vaccine lasts ${SHOT_YEARS.most}. Enter the expiry on the certificate, or have a new shot.`,
  }),
};
