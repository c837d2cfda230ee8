/** An invitation that was declined or withdrawn has `ended` too. */
export const staffStates = ['invited', 'active', 'ended'] as const;

/** Open invitations included. */
export const MAX_STAFF = 50;
