import { widths } from '@sesafar/design-tokens';
import { hasVisaDesk } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Grid, ProgressBar, Text, useWide } from '@/components/ui';
import { filterRoster, type RosterFilter } from '@/lib/console/partner/roster-filters';
import type { RosterProps } from './open-roster';

export function DepartureProgress({ roster }: RosterProps): ReactElement {
  const { t } = useTranslation('roster', { keyPrefix: 'progress' });
  const { departure, people, hotels } = roster;
  const wide = useWide();
  const count = (filter: RosterFilter): number => filterRoster(roster, filter).length;
  const asked = people.filter(({ passport }) => passport !== 'not_asked').length;
  const figures = (
    [
      ['seats', departure.booked, departure.quota],
      ['paid', count('booked') - count('owing'), count('booked')],
      ['passports', asked - count('noPassport'), asked],
      ['visas', count('issued'), hasVisaDesk(departure.category) ? people.length : 0],
      ['rooms', people.length - count('noRoom'), hotels.length > 0 ? people.length : 0],
      ['buses', people.length - count('noBus'), hotels.length > 0 && !wide ? people.length : 0],
    ] as const
  ).filter(([, , total]) => total > 0);
  return (
    <Grid minItemWidth={widths.smallTile} maxColumns={wide ? 5 : 3} gap={wide ? 'md' : 'sm'}>
      {figures.map(([name, done, total]) => (
        <Card key={name} fill variant="outlined" gap="xs" padding={wide ? 'md' : 'sm'}>
          <Text variant="caption" tone="muted">
            {t(name)}
          </Text>
          <Text strong>{t('of', { done, total })}</Text>
          <ProgressBar label={t(name)} fraction={done / total} />
        </Card>
      ))}
    </Grid>
  );
}
