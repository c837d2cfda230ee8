import type { Story } from './world';

/** The test logins have read all but the last few days' notifications. */
export const notifications: Story = ({ at, logins }) => {
  for (const login of Object.values(logins)) at(-3.5, () => login.markNotificationsRead({}));
};
