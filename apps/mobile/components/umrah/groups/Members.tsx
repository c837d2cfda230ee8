import type { CompanionGroup, RollEntry } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, ChoiceChips, IconText, SearchField, Section, Text } from '@/components/ui';
import { PersonRow } from './PersonRow';
import { WardsButton } from './WardsButton';

/** Up to so many fit on a screen, and need no search. */
const FEW = 8;
/** A full coach. Drawing hundreds at once would make each tap of a roll call slow. */
const SHOWN_AT_ONCE = 60;

const bare = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

function Roll({ group, leads }: { group: CompanionGroup; leads: boolean }): ReactElement {
  const { t } = useTranslation('groups');
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<number | 'all' | 'absent'>('all');
  const [most, setMost] = useState(SHOWN_AT_ONCE);
  const { roll, rollCall } = group;

  const buses = [...new Set(roll.flatMap(({ bus }) => bus ?? []))].sort((a, b) => a - b);
  const absent = roll.filter(({ presentAt }) => !presentAt).length;
  const options = [
    { value: 'all' as const, label: t('everyone') },
    ...(rollCall ? [{ value: 'absent' as const, label: `${t('rollCall.absent')} (${absent})` }] : []),
    ...(buses.length > 1 ? buses : []).map((bus) => ({ value: bus, label: t('bus', { bus }) })),
  ];
  const filter = options.some(({ value }) => value === chosen) ? chosen : 'all';
  const passes = ({ name, rooms, bus, presentAt }: RollEntry): boolean =>
    (filter === 'all' || (filter === 'absent' ? !presentAt : bus === filter)) &&
    [name, ...rooms.map(({ room }) => room)].some((text) => bare(text).includes(bare(typed)));
  // A leader's rows stay under the finger. For the rest, those who have not answered come first.
  const listed = roll
    .filter(passes)
    .sort((a, b) => (leads ? 0 : Number(a.presentAt !== null) - Number(b.presentAt !== null)));

  return (
    <>
      {roll.length > FEW && (
        <SearchField label={t(group.departure ? 'searchRooms' : 'search')} value={typed} onChange={setTyped} />
      )}
      {roll.length > FEW && options.length > 1 && (
        <ChoiceChips<typeof chosen> scroll label={t('show')} options={options} value={filter} onChange={setChosen} />
      )}
      {listed.length > 0 ? (
        <CardList>
          {listed.slice(0, most).map((person) => (
            <PersonRow key={person.id} group={group} person={person} />
          ))}
        </CardList>
      ) : (
        <Text tone="muted">{t(roll.length === 0 ? 'emptyRoll' : 'nobodyListed')}</Text>
      )}
      {listed.length > most && (
        <Button variant="outline" label={t('showMore')} onPress={() => setMost(most + SHOWN_AT_ONCE)} />
      )}
    </>
  );
}

export function Members({ group, leads }: { group: CompanionGroup; leads: boolean }): ReactElement {
  const { t } = useTranslation('groups');
  const { departure, roll, members } = group;
  const counted = new Set(roll.map(({ id }) => id));
  const uncounted = members.filter(({ id }) => !counted.has(id));
  const onDeparture = leads ? 'pilgrims' : 'ownParty';
  return (
    <>
      {(leads || roll.length > 0) && (
        <Section title={t(departure ? onDeparture : 'members')}>
          <Roll group={group} leads={leads} />
          {!departure && <WardsButton group={group} />}
        </Section>
      )}
      {uncounted.length > 0 && (
        <Section title={t('alsoHere')}>
          <CardList>
            {uncounted.map((member) => (
              <PersonRow key={member.id} group={group} person={member} />
            ))}
          </CardList>
        </Section>
      )}
      <IconText icon="lock-closed" variant="caption" tone="muted">
        {t(departure ? 'departurePrivacy' : 'privacy')}
      </IconText>
    </>
  );
}
