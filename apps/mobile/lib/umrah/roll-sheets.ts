import { type CompanionGroup, MAX_MARKS_AT_ONCE, type Output, type RollEntry } from '@sesafar/contract';
import type { Backend } from '@/lib/backend';
import { keepDraining } from '@/lib/keep-draining';
import { i18n } from '@/lib/i18n';
import { newKey } from '@/lib/new-key';
import { invalidateTopics, queryKeyOf } from '@/lib/query-client';
import { serverNow } from '@/lib/server-clock';
import { type RollSheet, useRollSheets } from '@/stores/roll-sheets';
import { toast } from '@/stores/toasts';

type RollCall = NonNullable<CompanionGroup['rollCall']>;

function editSheet(id: string, { id: rollCallId, startedAt }: RollCall, edit: (sheet: RollSheet) => RollSheet): void {
  useRollSheets.setState(({ sheets }) => {
    const isIt = (sheet: RollSheet): boolean => sheet.rollCallId === rollCallId;
    const all = sheets.some(isIt) ? sheets : [...sheets, { id, rollCallId, startedAt, ended: false, marks: [] }];
    return { sheets: all.map((sheet) => (isIt(sheet) ? edit(sheet) : sheet)) };
  });
}

export function markOnRoll(
  groupId: string,
  rollCall: RollCall,
  person: Pick<RollEntry, 'id' | 'presentAt'>,
  present: boolean,
): void {
  // The later of two marks stands, and this phone's clock may be behind the one that made the last.
  const at = new Date(Math.max(serverNow(), person.presentAt ? Date.parse(person.presentAt) : 0)).toISOString();
  editSheet(groupId, rollCall, (sheet) => ({
    ...sheet,
    marks: [...sheet.marks.filter(({ personId }) => personId !== person.id), { personId: person.id, present, at }],
  }));
}

export function startRoll({ id, ownerId }: CompanionGroup): void {
  const rollCallId = newKey().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  markOnRoll(
    id,
    { id: rollCallId, startedAt: new Date(serverNow()).toISOString() },
    { id: ownerId, presentAt: null },
    true,
  );
}

export function endRoll(groupId: string, rollCall: RollCall): void {
  editSheet(groupId, rollCall, (sheet) => ({ ...sheet, ended: true }));
}

/** The group as it will be once the server has this sheet. */
export function withSheet(
  group: CompanionGroup,
  { id, rollCallId, startedAt, ended, marks }: RollSheet,
): CompanionGroup {
  if (id !== group.id) return group;
  const known = group.rollCall?.id === rollCallId;
  const marked = new Map(marks.map(({ personId, present, at }) => [personId, present ? at : null]));
  function counted<Person extends Pick<RollEntry, 'id' | 'presentAt'>>(person: Person): Person {
    const before = known ? person.presentAt : null;
    const presentAt = marked.has(person.id) ? marked.get(person.id) : before;
    return { ...person, presentAt: ended ? null : presentAt };
  }
  return {
    ...group,
    rollCall: ended ? null : { id: rollCallId, startedAt },
    members: group.members.map(counted),
    roll: group.roll.map(counted),
  };
}

/** What was marked while `sent` was on its way stays. */
function forgetSent(sent: RollSheet): void {
  useRollSheets.setState(({ sheets }) => ({
    sheets: sheets.flatMap((sheet) => {
      if (sheet.rollCallId !== sent.rollCallId) return sheet;
      const marks = sheet.marks.filter((mark) => !sent.marks.includes(mark));
      return marks.length > 0 || sheet.ended !== sent.ended ? { ...sheet, marks } : [];
    }),
  }));
}

/** Returns how to stop. */
export function keepSendingRolls({ api, queryClient }: Backend): () => void {
  return keepDraining<RollSheet>({
    subscribe: useRollSheets.subscribe,
    next: () => useRollSheets.getState().sheets[0],
    async send(sheet) {
      const [sent, queryKey] = [
        { ...sheet, marks: sheet.marks.slice(0, MAX_MARKS_AT_ONCE) },
        queryKeyOf('listGroups', undefined),
      ];
      const saved = await api.saveRollCall(sent);
      // An answer that was asked for before this would take the marks off the screen for a moment.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Output<'listGroups'>>(
        queryKey,
        (page) => page && { ...page, items: page.items.map((group) => (group.id === saved.id ? saved : group)) },
      );
      forgetSent(sent);
      void queryClient.invalidateQueries({ queryKey });
    },
    onRefused(sheet) {
      forgetSent(sheet);
      toast(i18n.t('rollCall.refused', { ns: 'groups' }), { tone: 'wrong' });
      void invalidateTopics(queryClient, ['groups']);
    },
  });
}
