import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSwitch } from '@/components/account/auth/LanguageSwitch';
import { LegalLinks } from '@/components/account/auth/LegalLinks';
import { OperatorContact } from '@/components/account/auth/OperatorContact';
import { DeleteAccountButton } from '@/components/account/profile/DeleteAccountButton';
import { Banner, Card, Column, Page, Points, Section, Text } from '@/components/ui';
import { useSignInOptions, useUser } from '@/hooks/use-session';

const topics = ['erased', 'kept', 'blocked'] as const;

function Sentences({ from, texts }: { from?: number; texts: string[] }): ReactElement {
  return (
    <Points from={from}>
      {texts.map((text) => (
        <Text key={text}>{text}</Text>
      ))}
    </Points>
  );
}

/** The stores' listings link here, so it opens for anyone. It says in words what the server's `personalData` does. */
export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion' });
  const userId = useUser()?.id;
  const support = useSignInOptions().data?.support;
  return (
    <Page worksOffline title={t('title')} back="/about">
      <Column gap="xl">
        <Banner icon="trash" title={t('lead.title')} body={t('lead.body')}>
          <Sentences from={1} texts={t('steps', { returnObjects: true })} />
          <DeleteAccountButton key={userId} />
        </Banner>
        {topics.map((topic) => (
          <Section key={topic} title={t(`${topic}.title`)} hint={t(`${topic}.hint`)}>
            <Card padding="lg">
              <Sentences texts={t(`${topic}.points`, { returnObjects: true })} />
            </Card>
          </Section>
        ))}
        <Section title={t('help.title')} hint={t('help.hint')}>
          {support && <OperatorContact {...support} />}
        </Section>
        <Column gap="none">
          <LanguageSwitch />
          <LegalLinks />
        </Column>
      </Column>
    </Page>
  );
}
