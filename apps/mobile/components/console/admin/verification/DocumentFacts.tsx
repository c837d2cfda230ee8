import type { QueuedDocument } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { passportLasts, passportNeededUntil } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openAccount } from '@/components/console/admin/AccountLinks';
import { Card, Column, DateField, Fact, Grid, IconButton, Row, Touchable } from '@/components/ui';
import { countryName } from '@/lib/account/countries';
import { nameAccount } from '@/lib/console/admin/admin-words';
import { formatDate } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import type { Decision } from './use-decision';

function Expiry({ document: { type, trip }, date }: { document: QueuedDocument; date: string | null }): ReactElement {
  const { t } = useTranslation('verification');
  const value = date ? formatDate(date) : t('facts.notGiven');
  if (type !== 'passport' || !trip) return <Fact value={value} label={t('expiry.label')} />;
  if (passportLasts(date, trip.endDate)) return <Fact value={value} label={t('expiry.lasts')} />;
  return (
    <Fact
      tone="wrong"
      value={value}
      label={t('expiry.tooSoon', { date: formatDate(passportNeededUntil(trip.endDate)) })}
    />
  );
}

/** What was typed, to hold against the file. */
export function DocumentFacts({
  document,
  draft,
  edit,
}: { document: QueuedDocument } & Pick<Decision, 'draft' | 'edit'>): ReactElement {
  const { t } = useTranslation(['verification', 'traveller']);
  const { type, owner, passportNo, issuedDate, expiryDate } = document;
  const { name, birthDate, gender, nationality } = document.traveller;
  const notGiven = t('facts.notGiven');
  return (
    <Card gap="md">
      <Grid minItemWidth={widths.fact} maxColumns={3}>
        <Fact value={name || notGiven} label={t('facts.name')} />
        <Fact value={birthDate ? formatDate(birthDate) : notGiven} label={t('facts.born')} />
        <Fact
          value={dotted(gender && t(`traveller:genders.${gender}`), countryName(nationality))}
          label={t('facts.gender')}
        />
        {type === 'passport' && <Fact value={passportNo ?? notGiven} label={t('facts.passportNo')} />}
        {issuedDate ? <Fact value={formatDate(issuedDate)} label={t('facts.issuedDate')} /> : null}
        {type !== 'photo' && (
          <Row gap="none" align="start">
            <Column shrink>
              <Expiry document={document} date={draft.expiryDate || expiryDate} />
            </Column>
            {draft.expiryDate === undefined && (
              <IconButton
                icon="create-outline"
                label={t('expiry.correct')}
                onPress={() => edit({ expiryDate: expiryDate ?? '' })}
              />
            )}
          </Row>
        )}
        <Touchable onPress={() => openAccount(owner.id)}>
          <Fact value={`${nameAccount(owner)} ›`} label={t('facts.owner')} />
        </Touchable>
      </Grid>
      {draft.expiryDate !== undefined && (
        <DateField
          label={t('expiry.field')}
          hint={t('expiry.hint')}
          value={draft.expiryDate || undefined}
          onChange={(date) => edit({ expiryDate: date ?? '' })}
        />
      )}
    </Card>
  );
}
