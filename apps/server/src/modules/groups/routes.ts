import type { Handlers } from '../../http/handler';
import { readGroupsOf } from './group-rows';
import { createGroup, joinGroup } from './joining';
import { acceptLeaderInvitation, declineLeaderInvitation, listLeaderInvitations } from './leader-invitations';
import { clearMeeting, setMeeting } from './meetings';
import { handOverGroup, removeGroupMember, setGroupPhone } from './membership';
import { listOrderGroups } from './order-groups';
import { answerRollCall, endRollCall, saveRollCall, startRollCall } from './roll-calls';
import { dismissLeader, getSlotGroup, inviteLeader, withdrawLeaderInvitation } from './slot-group';
import { setGroupWards } from './wards';

export const groupsHandlers = {
  listGroups: async ({ db }, viewer) => ({ items: await readGroupsOf(db, viewer.id), nextCursor: null }),
  createGroup,
  joinGroup,
  setGroupPhone,
  setGroupWards,
  handOverGroup,
  removeGroupMember,
  setMeeting,
  clearMeeting,
  startRollCall,
  answerRollCall,
  saveRollCall,
  endRollCall,
  getSlotGroup,
  inviteLeader,
  withdrawLeaderInvitation,
  dismissLeader,
  listLeaderInvitations,
  acceptLeaderInvitation,
  declineLeaderInvitation,
  listOrderGroups,
} satisfies Partial<Handlers>;
