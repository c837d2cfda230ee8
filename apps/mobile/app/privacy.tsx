import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { DataChoices } from '@/components/account/profile/DataChoices';
import { Banner, CardList, Column, type IconName, IconText, Section, Text } from '@/components/ui';
import { useUser } from '@/hooks/use-session';

const stored = [
  ['account', 'person'],
  ['documents', 'lock-closed'],
  ['orders', 'receipt'],
  ['words', 'chatbubbles'],
  ['device', 'phone-portrait'],
  ['crashes', 'bug'],
] as const;
const seen = [
  ['team', 'shield-checkmark'],
  ['partner', 'briefcase'],
  ['family', 'people'],
  ['group', 'flag'],
  ['everyone', 'globe'],
] as const;

function Point({ icon, title, body }: { icon: IconName; title: string; body: string }): ReactElement {
  return (
    <Column gap="xs" paddingY="md">
      <IconText icon={icon} variant="label" tone="plain" level={3}>
        {title}
      </IconText>
      <Text variant="small" tone="muted">
        {body}
      </Text>
    </Column>
  );
}

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const user = useUser();
  return (
    <AccountPage title={t('title')} worksOffline>
      <Column gap="xl">
        <Banner icon="shield-checkmark" title={t('lead.title')} body={t('lead.body')} />
        <Section title={t('stored.title')}>
          <CardList>
            {stored.map(([name, icon]) => (
              <Point key={name} icon={icon} title={t(`stored.${name}.title`)} body={t(`stored.${name}.body`)} />
            ))}
          </CardList>
        </Section>
        <Section title={t('seen.title')}>
          <CardList>
            {seen.map(([name, icon]) => (
              <Point key={name} icon={icon} title={t(`seen.${name}.title`)} body={t(`seen.${name}.body`)} />
            ))}
          </CardList>
        </Section>
        {user && <DataChoices />}
      </Column>
    </AccountPage>
  );
}
