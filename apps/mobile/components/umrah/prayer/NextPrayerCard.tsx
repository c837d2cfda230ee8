import { type ComingTime, dayAt, methodAt, type NamedPlace } from '@sesafar/companion';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconText, Row, Tag, Text } from '@/components/ui';
import { CitySheet } from '@/components/umrah/CitySheet';
import { usePrayerSettings } from '@/hooks/umrah/use-prayer-times';
import { dotted } from '@/lib/figures';
import { formatPlace, formatPrayer, formatWait, formatZone } from '@/lib/umrah/prayer-words';

export function NextPrayerCard({ place, next, now }: { place: NamedPlace; next: ComingTime; now: Date }): ReactElement {
  const { t } = useTranslation(['prayer', 'place']);
  const method = methodAt(place, usePrayerSettings().calcMethod);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Card variant="cream" gap="none" accessibilityHint={t('place:chooseCity')} onPress={() => setChoosing(true)}>
        <Row gap="xs">
          <IconText icon="location" variant="small">
            {dotted(formatPlace(place), t(`methods.${method}.name`))}
          </IconText>
          <Icon name="chevron-down" size="xs" />
        </Row>
        <Row wrap justify="between" gap="xs">
          <Text variant="title">{formatPrayer(place, next)}</Text>
          <Row>
            <Tag tone="solid" label={formatWait(now, next.at)} />
          </Row>
        </Row>
        <Text variant="caption">
          {dotted(next.date > dayAt(place, now) && t('tomorrow'), formatZone(place, next.at))}
        </Text>
      </Card>
      {choosing && <CitySheet onClose={() => setChoosing(false)} />}
    </>
  );
}
