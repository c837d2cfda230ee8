import type { Role } from '@sesafar/rules';

export interface TestLogin {
  role: Role;
  email: string;
  name: string;
  about: string;
}

export const testLogins = {
  pilgrim: {
    role: 'pilgrim',
    email: 'pilgrim@sesafar.test',
    name: 'Siti Rahmawati',
    about: 'A pilgrim with a trip under way',
  },
  newPilgrim: {
    role: 'pilgrim',
    email: 'new@sesafar.test',
    name: 'Budi Santoso',
    about: 'A pilgrim with no orders or documents',
  },
  payingPilgrim: {
    role: 'pilgrim',
    email: 'paying@sesafar.test',
    name: 'Dewi Lestari',
    about: 'Pays for her parents’ umrah in parts',
  },
  overduePilgrim: {
    role: 'pilgrim',
    email: 'overdue@sesafar.test',
    name: 'Agus Salim',
    about: 'Is late with a balance and a passport',
  },
  family: {
    role: 'family',
    email: 'family@sesafar.test',
    name: 'Rizky Pratama',
    about: 'Follows the first pilgrim, and can book for her',
  },
  partner: {
    role: 'partner',
    email: 'partner@sesafar.test',
    name: 'Hendra Wijaya',
    about: 'An approved partner who sells packages',
  },
  staff: { role: 'partner', email: 'staff@sesafar.test', name: 'Mira Anggraini', about: 'On that partner’s staff' },
  pendingPartner: {
    role: 'partner',
    email: 'pending@sesafar.test',
    name: 'Nur Aini',
    about: 'A hotel partner waiting for approval',
  },
  admin: { role: 'admin', email: 'admin@sesafar.test', name: 'Laila Kusuma', about: 'An operations administrator' },
} as const satisfies Record<string, TestLogin>;
