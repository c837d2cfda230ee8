import { MINUTE_MS } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveDepartureSheet } from '@/components/console/MoveDepartureSheet';
import { AnnounceSheet } from '@/components/console/partner/departures/Announcements';
import { Button, Column, IconButton, type MenuItem, MenuSheet, Row, Text, useWide } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { describeWait } from '@/lib/order/order-words';
import { whenOnline } from '@/lib/when-online';
import { AddButton } from './AddButton';
import { DownloadButton } from './DownloadButton';
import type { RosterProps } from './open-roster';
import { ReviseSheet } from './ReviseSheet';

export function DepartureHeading({ roster }: RosterProps): ReactElement {
  const { t } = useTranslation(['roster', 'departures', 'departureChanges']);
  const { id, title, category, startDate, endDate, activeOrders } = roster.departure;
  const wide = useWide();
  const wait = describeWait(startDate, useServerNow(MINUTE_MS));
  const [open, setOpen] = useState<'menu' | 'announce' | 'move' | 'stays' | 'itinerary'>();
  const close = (): void => setOpen(undefined);
  const opens = (sheet: typeof open): (() => void) => whenOnline(() => setOpen(sheet));

  const announce: MenuItem = { icon: 'megaphone', label: t('departures:announce.action'), onPress: opens('announce') };
  const common: MenuItem[] = [
    ...(activeOrders > 0 ? [announce] : []),
    { icon: 'calendar', label: t('departureChanges:move.action'), onPress: opens('move') },
  ];
  const revisions: MenuItem[] = [
    { icon: 'bed', label: t('departureChanges:revise.stays'), onPress: opens('stays') },
    { icon: 'map', label: t('departureChanges:revise.itinerary'), onPress: opens('itinerary') },
  ];
  const rest: MenuItem[] = [
    ...(wide ? [] : common),
    ...(category === 'package' ? revisions : []),
    { icon: 'options', label: t('quotaAndOrders'), onPress: () => router.push(`/partner/quota?id=${id}`) },
  ];

  return (
    <Row wrap justify="between">
      <Column shrink gap="none">
        <Text variant="title" level={2}>
          {formatDateRange(startDate, endDate)}
        </Text>
        <Text variant="small" tone="muted">
          {dotted(title, wait && t('leaves', { when: wait }))}
        </Text>
      </Column>
      <Row wrap shrink>
        {wide && common.map((item) => <Button key={item.label} small variant="outline" {...item} />)}
        <DownloadButton roster={roster} />
        <AddButton roster={roster} />
        <IconButton icon="ellipsis-vertical" size="md" label={t('moreForDeparture')} onPress={() => setOpen('menu')} />
      </Row>
      <MenuSheet visible={open === 'menu'} title={t('departure')} items={rest} onClose={close} />
      {open === 'announce' && <AnnounceSheet slotId={id} onClose={close} />}
      {open === 'move' && <MoveDepartureSheet slotId={id} from={roster.departure} onClose={close} />}
      {(open === 'stays' || open === 'itinerary') && <ReviseSheet roster={roster} part={open} onClose={close} />}
    </Row>
  );
}
