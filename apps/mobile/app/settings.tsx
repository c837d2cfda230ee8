import { languages } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { Card, Column, RadioGroup, Section, Text } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { currentLanguage } from '@/lib/i18n';
import { useDeviceSettings } from '@/stores/device-settings';

const textScales = [
  ['normal', 1],
  ['large', 1.2],
  ['larger', 1.5],
  ['largest', 2],
] as const;

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const user = useUser();
  const chosenScale = useDeviceSettings((settings) => settings.textScale);
  return (
    <AccountPage title={t('settings.title')} worksOffline>
      <Column gap="xl">
        <Section title={t('auth:language')} hint={user ? t('settings.languageHint') : undefined}>
          <RadioGroup
            label={t('auth:language')}
            options={languages.map((value) => ({ value, label: t(`auth:languages.${value}`) }))}
            value={currentLanguage()}
            onChange={(language) => useDeviceSettings.setState({ language })}
          />
        </Section>
        <Section title={t('settings.textSize')} hint={t('settings.textSizeHint')}>
          <RadioGroup<number>
            label={t('settings.textSize')}
            options={textScales.map(([name, value]) => ({ value, label: t(`settings.sizes.${name}`) }))}
            value={chosenScale}
            onChange={(textScale) => useDeviceSettings.setState({ textScale })}
          />
          <Card variant="cream" padding="lg" gap="xs">
            <Text variant="heading">{t('settings.sampleTitle')}</Text>
            <Text variant="small">{t('settings.sample')}</Text>
          </Card>
        </Section>
      </Column>
    </AccountPage>
  );
}
