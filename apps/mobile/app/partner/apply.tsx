import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationForm } from '@/components/partner/ApplicationForm';
import { Banner, Button, IconText, Page, Pulse, SkeletonText } from '@/components/ui';
import { useApplication } from '@/hooks/use-partner-application';
import { useUser } from '@/hooks/use-session';
import { APPLICATION_PAGE, consoleOf } from '@/lib/consoles';

const benefits = [
  ['paid', 'card'],
  ['quota', 'people'],
  ['licence', 'shield-checkmark'],
] as const;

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
    <Page title={t('title')} back="/" width="form">
      <Banner icon="briefcase" title={t('pitch')}>
        {benefits.map(([benefit, icon]) => (
          <IconText key={benefit} icon={icon} variant="small" tone="plain">
            {t(`benefits.${benefit}`)}
          </IconText>
        ))}
      </Banner>
      {user ? (
        <Applying key={user.id} />
      ) : (
        <Button
          label={t('signIn')}
          onPress={() => router.dismissTo({ pathname: '/welcome', params: { next: APPLICATION_PAGE } })}
        />
      )}
    </Page>
  );
}
