import type { RosterPerson } from '@sesafar/contract';
import { space } from '@sesafar/design-tokens';
import { hasVisaDesk } from '@sesafar/rules';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ChoiceSheet, Divider, Row, Text, Tick, Touchable } from '@/components/ui';
import { roomNumbers, sexAndAge } from '@/lib/console/partner/roster-words';
import { dotted } from '@/lib/figures';
import { FirstFew } from './FirstFew';
import type { RosterProps } from './open-roster';
import { Balance, Lacking, Passport, Visa } from './Standing';
import type { RosterView } from './use-roster-view';

/** The roster on a phone: what the table shows and does, a person to a row. */
export function PeopleList({
  roster: { departure, hotels },
  view,
  onOpen,
}: RosterProps & { view: RosterView; onOpen: (person: RosterPerson) => void }): ReactElement {
  const { t } = useTranslation(['roster', 'table', 'arrangements', 'terms']);
  const { items, columns, selection, sort, onSort } = view;
  const [sorting, setSorting] = useState(false);
  const sortedBy = columns.find(({ key }) => key === sort?.key)?.title ?? '';

  const summary = (person: RosterPerson): string =>
    dotted(
      sexAndAge(person, departure.startDate),
      person.order?.code ?? t('office'),
      hotels.length > 0 && t(`terms:room.names.${person.roomType}`),
      Object.keys(person.rooms).length > 0 && t('arrangements:room', { number: roomNumbers(person, hotels) }),
      person.bus !== null && t('arrangements:bus', { bus: person.bus }),
    );

  const drawRow = (person: RosterPerson): ReactElement => (
    <Fragment key={person.id}>
      <Divider />
      <Row gap="none" align="start">
        <Tick
          label={t('table:choose', { name: person.name })}
          value={selection.has(person)}
          onPress={() => selection.toggle(person)}
        />
        <Touchable onPress={() => onOpen(person)} style={styles.person}>
          <Text variant="label">{person.name}</Text>
          <Text variant="caption" tone="muted">
            {summary(person)}
          </Text>
          <Row wrap>
            <Passport person={person} />
            {hasVisaDesk(departure.category) && <Visa person={person} />}
            {Boolean(person.order?.balanceIdr) && <Balance person={person} />}
          </Row>
          <Lacking person={person} />
        </Touchable>
      </Row>
    </Fragment>
  );

  return (
    <FirstFew of={items}>
      {(shown) => (
        <Card padding="none" gap="none">
          <Row wrap gap="none" ground="cream" style={styles.head}>
            <Tick label={t('table:chooseAll')} value={selection.all} onPress={selection.toggleAll} />
            <Text grow variant="label">
              {t('people', { count: items.length })}
            </Text>
            <Button
              variant="plain"
              icon={sort?.descending ? 'arrow-up' : 'arrow-down'}
              label={sortedBy}
              accessibilityLabel={`${t('sortBy')}: ${sortedBy}`}
              onPress={() => setSorting(true)}
            />
          </Row>
          {shown.map(drawRow)}
          <ChoiceSheet
            visible={sorting}
            label={t('sortBy')}
            options={columns.map(({ key, title }) => ({
              value: key,
              label: title,
              hint: key === sort?.key ? t('reverse') : undefined,
            }))}
            value={sort?.key}
            onChange={(key) => onSort({ key, descending: key === sort?.key && !sort.descending })}
            onClose={() => setSorting(false)}
          />
        </Card>
      )}
    </FirstFew>
  );
}

const styles = StyleSheet.create({
  head: { paddingRight: space.md },
  person: { flex: 1, gap: space.xs, paddingVertical: space.md, paddingRight: space.md },
});
