import { companyDetails, type OwnCompany } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  ConfirmButton,
  FactRow,
  FormSheet,
  IconText,
  ListRow,
  Notice,
  Row,
  Section,
  TextField,
  toast,
  useField,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { whenOnline } from '@/lib/when-online';

function DetailsSheet({ company, onClose }: { company: OwnCompany; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['company', 'application']);
  const { companyName, licenseNo } = company.change ?? company;
  const form = useSchemaForm(companyDetails, {
    companyName,
    licenseNo,
    about: company.about,
    phone: company.phone ? formatPhone(company.phone) : '',
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const update = useApiMutation('updateCompany');

  // Only what was edited is sent, so that nothing which another device changed meanwhile is put back.
  async function save(details: object): Promise<void> {
    const edited = Object.entries(details).filter(([name]) => dirtyFields[name as keyof typeof dirtyFields]);
    const { change } = await update.mutateAsync(Object.fromEntries(edited));
    toast(t(change && change.askedAt !== company.change?.askedAt ? 'sent' : 'saved'));
  }

  return (
    <FormSheet form={form} title={t('details')} submitLabel={t('save')} onSubmit={save} onClose={onClose}>
      <TextField label={t('application:companyName')} autoCapitalize="words" {...useField(control, 'companyName')} />
      <TextField
        label={t('application:licenseNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...useField(control, 'licenseNo')}
      />
      <IconText icon="shield-checkmark">{t('checkedFirst')}</IconText>
      <TextField label={t('phone')} hint={t('phoneHint')} inputMode="tel" {...useField(control, 'phone')} />
      <TextField
        multiline
        label={t('application:about')}
        hint={t('application:aboutHint')}
        {...useField(control, 'about')}
      />
    </FormSheet>
  );
}

export function CompanyDetails({ company, editable }: { company: OwnCompany; editable: boolean }): ReactElement {
  const { t } = useTranslation(['company', 'application', 'catalog']);
  const [editing, setEditing] = useState(false);
  const update = useApiMutation('updateCompany');
  const { id, companyName, licenseNo, category, phone, about, change } = company;
  return (
    <Section
      title={t('details')}
      action={editable ? { label: t('edit'), onPress: whenOnline(() => setEditing(true)) } : undefined}
    >
      {change && (
        <Notice tone="waiting" title={t('waiting.title')} body={t('waiting.body', change)}>
          {editable && (
            <Row>
              <ConfirmButton
                small
                variant="outline"
                {...t('withdraw', { returnObjects: true })}
                onConfirm={() => update.mutateAsync({ companyName, licenseNo })}
              />
            </Row>
          )}
        </Notice>
      )}
      <CardList>
        <FactRow label={t('application:companyName')} value={companyName} />
        <FactRow label={t('application:licenseNo')} value={licenseNo} />
        <FactRow label={t('category')} value={t(`catalog:categories.${category}`)} />
        <FactRow label={t('phone')} value={phone ? formatPhone(phone) : t('noPhone')} />
        <ListRow
          icon="globe"
          title={t('publicPage')}
          subtitle={about || undefined}
          onPress={() => router.push(`/partners/${id}`)}
        />
      </CardList>
      {editing && <DetailsSheet company={company} onClose={() => setEditing(false)} />}
    </Section>
  );
}
