import { type CompanionGroup, groupToJoin, memberPhone, newGroup } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type BoundField, FormSheet, IconText, TextField, useField } from '@/components/ui';
import { useGroupChange } from '@/hooks/umrah/use-groups';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useUser } from '@/hooks/use-session';

interface SheetProps {
  onClose: () => void;
}

export const openGroup = ({ id }: CompanionGroup): void => router.push(`/groups/${id}`);

export function useAccountPhone(): string {
  return formatPhone(useUser()?.phone ?? '');
}

function MemberPhoneField({ field }: { field: BoundField<string | undefined> }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <>
      <TextField {...field} label={t('phone')} hint={t('phoneHint')} inputMode="tel" autoComplete="tel" />
      <IconText icon="lock-closed" variant="caption" tone="muted">
        {t('privacy')}
      </IconText>
    </>
  );
}

export function CreateGroupSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const form = useSchemaForm(newGroup, { name: '', phone: useAccountPhone() });
  const create = useGroupChange('createGroup');
  return (
    <FormSheet
      form={form}
      title={t('create')}
      submitLabel={t('createAction')}
      onSubmit={(group) => create.mutateAsync(group).then(openGroup)}
      onClose={onClose}
    >
      <TextField label={t('name')} autoCapitalize="words" {...useField(form.control, 'name')} />
      <MemberPhoneField field={useField(form.control, 'phone')} />
    </FormSheet>
  );
}

export function JoinGroupSheet({ code = '', onClose }: SheetProps & { code?: string }): ReactElement {
  const { t } = useTranslation('groups');
  const form = useSchemaForm(groupToJoin, { code, phone: useAccountPhone() });
  const join = useGroupChange('joinGroup');
  return (
    <FormSheet
      form={form}
      title={t('join')}
      submitLabel={t('joinAction')}
      onSubmit={(typed) => join.mutateAsync(typed).then(openGroup)}
      onClose={onClose}
    >
      <TextField
        code
        label={t('code')}
        hint={t('codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...useField(form.control, 'code')}
      />
      <MemberPhoneField field={useField(form.control, 'phone')} />
    </FormSheet>
  );
}

export function MemberPhoneSheet({
  groupId: id,
  phone,
  onClose,
}: SheetProps & { groupId: string; phone: string }): ReactElement {
  const { t } = useTranslation('groups');
  const form = useSchemaForm(memberPhone, { phone: formatPhone(phone) });
  const change = useGroupChange('setGroupPhone');
  return (
    <FormSheet
      form={form}
      title={t('changePhone')}
      submitLabel={t('savePhone')}
      onSubmit={(typed) => change.mutateAsync({ id, ...typed })}
      onClose={onClose}
    >
      <MemberPhoneField field={useField(form.control, 'phone')} />
    </FormSheet>
  );
}
