import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Bundled, Column, Divider, IconText, Points, Section, Text } from '@/components/ui';
import { useTravelGuide } from '@/hooks/umrah/use-travel-facts';
import { useLanguage } from '@/hooks/use-language';
import { AdviceList } from './AdviceList';

export function HeatGuidance(): ReactElement {
  const { t } = useTranslation('health');
  const language = useLanguage();
  return (
    <Bundled query={useTravelGuide()}>
      {({ heatStrokeSigns, heatStrokeSteps, heatAdvice }) => (
        <>
          <Banner icon="sunny" title={t('stroke.title')} body={t('stroke.signs')}>
            <Column gap="sm">
              {heatStrokeSigns.map((sign) => (
                <IconText key={sign.en} icon="alert-circle" iconTone="wrong" tone="plain" variant="body" strong>
                  {sign[language]}
                </IconText>
              ))}
            </Column>
            <Divider strong />
            <Text variant="heading" level={3}>
              {t('stroke.steps')}
            </Text>
            <Points from={1}>
              {heatStrokeSteps.map((step) => (
                <Text key={step.en}>{step[language]}</Text>
              ))}
            </Points>
          </Banner>
          <Section title={t('heat')} hint={t('caution')}>
            <AdviceList advice={heatAdvice} />
          </Section>
        </>
      )}
    </Bundled>
  );
}
