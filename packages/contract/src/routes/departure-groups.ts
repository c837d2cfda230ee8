import { z } from 'zod';
import { byId, id, pageOf } from '../fields';
import { companionGroup, leaderInvitation, leaderPhone, leaderWanted, orderGroup, slotGroup } from '../groups';
import type { RouteTable } from '../route';

const groupOfSlot = z.object({ group: slotGroup.nullable() });

export const departureGroupsRoutes = {
  getSlotGroup: {
    method: 'GET',
    path: '/partner/slots/:id/group',
    summary: "A departure's group, if it has one",
    access: 'partner',
    reads: ['groups', 'roster'],
    input: byId,
    output: groupOfSlot,
  },
  inviteLeader: {
    method: 'PUT',
    path: '/partner/slots/:id/group',
    summary: "Names a departure's group, and invites someone to lead it. Its leader stays until the new one accepts",
    access: 'partner',
    changes: ['groups'],
    input: leaderWanted.extend({ id }),
    output: groupOfSlot,
  },
  withdrawLeaderInvitation: {
    method: 'DELETE',
    path: '/partner/slots/:id/group/invitation',
    summary: 'Withdraws the invitation to lead',
    access: 'partner',
    changes: ['groups'],
    input: byId,
  },
  dismissLeader: {
    method: 'DELETE',
    path: '/partner/slots/:id/group/leader',
    summary: "Removes the group's leader, which hides the group from pilgrims until it has another",
    access: 'partner',
    changes: ['groups'],
    input: byId,
  },
  listLeaderInvitations: {
    method: 'GET',
    path: '/groups/invitations',
    summary: "The departures' groups that the user is invited to lead",
    access: 'user',
    reads: ['groups'],
    output: pageOf(leaderInvitation),
  },
  acceptLeaderInvitation: {
    method: 'POST',
    path: '/groups/:id/invitation/accept',
    summary: "Makes the user the leader of a departure's group",
    access: 'user',
    changes: ['groups'],
    input: leaderPhone.extend({ id }),
    output: companionGroup,
  },
  declineLeaderInvitation: {
    method: 'DELETE',
    path: '/groups/:id/invitation',
    summary: 'Declines an invitation to lead a group',
    access: 'user',
    changes: ['groups'],
    input: byId,
    once: true,
  },
  listOrderGroups: {
    method: 'GET',
    path: '/order-groups',
    summary:
      'For each order that the user owns or follows: its group, its leader, and when its travellers were last counted',
    access: 'user',
    reads: ['groups', 'orders', 'family'],
    output: pageOf(orderGroup),
  },
} as const satisfies RouteTable;
