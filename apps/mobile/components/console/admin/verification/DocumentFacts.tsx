import type { QueuedDocument } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openAccount } from '@/components/console/admin/AccountLinks';
import { Card, Column, DateField, Fact, Grid, IconButton, Row, Touchable } from '@/components/ui';
import { countryName } from '@/lib/account/countries';
import { nameAccount } from '@/lib/console/admin/admin-words';
import { formatDate } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { dateWarningOf } from './queued-file';
import type { Decision } from './use-decision';

function Expiry({ document }: { document: QueuedDocument }): ReactElement {
  const { t } = useTranslation('verification');
  const { expiryDate, trip } = document;
  const warned = dateWarningOf(document) !== undefined;
  return (
    <Fact
      tone={warned ? 'wrong' : undefined}
      value={expiryDate ? formatDate(expiryDate) : t('facts.notGiven')}
      label={t(expiryDate && trip && !warned ? 'expiry.lasts' : 'expiry.label')}
    />
  );
}

/** What was typed, to hold against the file. */
export function DocumentFacts({
  document,
  draft = {},
  edit,
}: { document: QueuedDocument } & Partial<Pick<Decision, 'draft' | 'edit'>>): ReactElement {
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
              <Expiry document={{ ...document, expiryDate: draft.expiryDate || expiryDate }} />
            </Column>
            {edit && draft.expiryDate === undefined && (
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
      {edit && draft.expiryDate !== undefined && (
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
