import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, CardList, Page, Section, TwoPanes } from '@/components/ui';
import { EmergencyNumbers } from '@/components/umrah/emergency/EmergencyNumbers';
import { LostShortcut } from '@/components/umrah/emergency/LostButton';
import { AdviceList } from '@/components/umrah/health/AdviceList';
import { useTravelGuide } from '@/hooks/umrah/use-travel-facts';
import { SayingText } from './SayingText';

export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation('emergency');
  return (
    <Page worksOffline title={t('title')} back="/umrah/tools" width="wide">
      <TwoPanes
        lead={
          <>
            <LostShortcut />
            <EmergencyNumbers />
          </>
        }
      >
        <Bundled query={useTravelGuide()}>
          {({ helpPhrases, emergencyAdvice }) => (
            <>
              <Section title={t('phrases')}>
                <CardList>
                  {helpPhrases.map((saying) => (
                    <SayingText key={saying.id} saying={saying} />
                  ))}
                </CardList>
              </Section>
              <Section title={t('whatIf')}>
                <AdviceList advice={emergencyAdvice} />
              </Section>
            </>
          )}
        </Bundled>
      </TwoPanes>
    </Page>
  );
}
