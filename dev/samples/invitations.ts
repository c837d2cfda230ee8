import { testLogins } from '../logins';
import { sampleEmail } from './people';
import { cycle, type Story } from './world';

/** Two that nobody has answered yet: one that the pilgrim sent, and one that the family member can accept. */
export const invitations: Story = ({ at, crowd, logins: { pilgrim } }) => {
  at(-2, () => pilgrim.inviteFamily({ target: sampleEmail('Laila Rahmawati') }));
  at(-1, () => cycle(crowd, 0).inviteFamily({ target: testLogins.family.email }));
};
