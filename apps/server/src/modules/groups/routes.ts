import type { Handlers } from '../../http/handler';
import { answerRollCall, clearMeeting, endRollCall, setMeeting, startRollCall } from './gathering';
import { createGroup, handOverGroup, joinGroup, listGroups, removeGroupMember, setGroupPhone } from './membership';

export const groupsHandlers = {
  setMeeting,
  clearMeeting,
  startRollCall,
  answerRollCall,
  endRollCall,
  listGroups,
  createGroup,
  joinGroup,
  setGroupPhone,
  handOverGroup,
  removeGroupMember,
} satisfies Partial<Handlers>;
