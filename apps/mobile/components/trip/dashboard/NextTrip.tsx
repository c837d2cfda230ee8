import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadinessBanner } from '@/components/trip/readiness/ReadinessBanner';
import { Button, Card, Loaded, Row, SkeletonText, Text } from '@/components/ui';
import { useTrips } from '@/hooks/use-trips';
import { isAhead } from '@/lib/shown-trip';

export function NextTrip(): ReactElement {
  const { t } = useTranslation('readiness');
  const trips = useTrips();
  const trip = trips.data?.find(isAhead);
  return (
    <Loaded
      query={trips}
      skeleton={
        <Card variant="cream" padding="xl">
          <SkeletonText />
        </Card>
      }
    >
      {() =>
        trip ? (
          <ReadinessBanner trip={trip} onOpen={() => router.push('/readiness')} />
        ) : (
          <Card variant="cream" padding="lg">
            <Text variant="heading" level={2}>
              {t('none.title')}
            </Text>
            <Text variant="small">{t('none.body')}</Text>
            <Row paddingY="xs">
              <Button small label={t('none.action')} onPress={() => router.navigate('/services?category=package')} />
            </Row>
          </Card>
        )
      }
    </Loaded>
  );
}
