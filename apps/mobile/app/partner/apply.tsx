import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { art } from '@/assets/art';
import { ApplicationForm } from '@/components/console/partner/ApplicationForm';
import {
  Banner,
  Button,
  Card,
  IconText,
  Page,
  Picture,
  Points,
  Pulse,
  Section,
  SkeletonText,
  Text,
  TwoPanes,
  useWide,
} from '@/components/ui';
import { useApplication } from '@/hooks/console/partner/use-partner-application';
import { useUser } from '@/hooks/use-session';
import { APPLICATION_PAGE, consoleOf } from '@/lib/consoles';

const benefits = [
  ['paid', 'card'],
  ['quota', 'people'],
  ['licence', 'shield-checkmark'],
] as const;

function Pitch(): ReactElement {
  const { t } = useTranslation('application');
  return (
    <>
      {useWide() && <Picture source={art.skylineDay} aspectRatio={3 / 2} radius="banner" />}
      <Banner icon="briefcase" title={t('pitch')}>
        {benefits.map(([benefit, icon]) => (
          <IconText key={benefit} icon={icon} variant="small" tone="plain">
            {t(`benefits.${benefit}`)}
          </IconText>
        ))}
      </Banner>
    </>
  );
}

function HowToApply(): ReactElement {
  const { t } = useTranslation('application');
  return (
    <Section title={t('how.title')}>
      <Card padding="lg">
        <Points from={1}>
          {t('how.steps', { returnObjects: true }).map((step) => (
            <Text key={step}>{step}</Text>
          ))}
        </Points>
      </Card>
      <Button
        label={t('signIn')}
        onPress={() => router.dismissTo({ pathname: '/welcome', params: { next: APPLICATION_PAGE } })}
      />
    </Section>
  );
}

function Applying(): ReactElement {
  const { data, isFetched, isLoading } = useApplication();
  if (isFetched || !isLoading) return <ApplicationForm earlier={data} />;
  return (
    <Pulse>
      <SkeletonText lines={8} />
    </Pulse>
  );
}

export default function ApplyScreen(): ReactElement {
  const { t } = useTranslation('application');
  const user = useUser();
  const consoleName = consoleOf(user);
  useFocusEffect(
    useCallback(() => {
      if (consoleName) router.dismissTo(`/${consoleName}`);
    }, [consoleName]),
  );

  return (
    <Page title={t('title')} back="/" width="wide">
      <TwoPanes lead={<Pitch />}>{user ? <Applying key={user.id} /> : <HowToApply />}</TwoPanes>
    </Page>
  );
}
