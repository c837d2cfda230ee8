import { dayInRiyadh, hotelAt, lostCardFields } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceChips, IconText, Notice, Page, type PageProps, Row, TwoPanes } from '@/components/ui';
import { HotelPanel } from '@/components/umrah/emergency/HotelPanel';
import { LostCardFacts, LostPlea } from '@/components/umrah/emergency/LostCardFace';
import { LostCardSheet } from '@/components/umrah/emergency/LostCardSheet';
import { KeepAwake } from '@/components/umrah/KeepAwake';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { useKeepLostCards, useLostCards } from '@/hooks/umrah/use-lost-cards';
import { useTripNow } from '@/hooks/use-trips';
import { call } from '@/lib/call';
import { useSession } from '@/stores/session';

const waysBack = lostCardFields.filter((field) => /(Hotel|Phone)$/.test(field));

export default function LostScreen(): ReactElement {
  const { t } = useTranslation('lostCard');
  const { user, expiredUserId } = useSession();
  const cards = useLostCards();
  const printing = useSaveFile();
  const [chosenId, setChosenId] = useState<string>();
  const [editing, setEditing] = useState(false);
  const now = useTripNow();
  useKeepLostCards();
  const page: PageProps = { title: t('title'), back: '/umrah/tools', width: 'wide', worksOffline: true };
  const kept = cards.find(({ card }) => card.id === chosenId) ?? cards[0];
  if (!kept) return <Page {...page} />;

  const { card } = kept;
  const { stays = [] } = card;
  const tonight = hotelAt(stays, now);
  const thisTrip = stays.find(({ tripEndDate }) => tripEndDate >= dayInRiyadh(now))?.tripEndDate;
  const otherNights = stays.filter(
    (stay) => stay !== tonight && stay.tripEndDate === thisTrip && stay.endDate > dayInRiyadh(now),
  );
  const edit = (): void => setEditing(true);
  const print = (): void =>
    printing.mutate({
      title: `${t('title')} ${card.name}`,
      mediaType: 'application/pdf',
      download: (api) => api.printLostCard(card),
    });
  const bearers = cards.map((each) => ({ value: each.card.id, label: each.card.name }));
  return (
    <Page
      {...page}
      footer={
        card.leaderPhone ? <Button icon="call" label={t('callLeader')} onPress={() => call(card.leaderPhone)} /> : null
      }
      band={
        cards.length > 1 && <ChoiceChips label={t('whose')} options={bearers} value={card.id} onChange={setChosenId} />
      }
    >
      <KeepAwake />
      <TwoPanes
        lead={
          <>
            <IconText icon="information-circle" variant="small">
              {t('how')}
            </IconText>
            {tonight && <HotelPanel hotel={tonight} />}
            <LostPlea />
          </>
        }
      >
        {card.name ? <LostCardFacts card={card} stays={otherNights} /> : null}
        {!expiredUserId && (
          <>
            {!waysBack.some((field) => card[field]) && (
              <Notice tone="waiting" icon="alert-circle" body={t('incomplete')} />
            )}
            <Row wrap gap="md">
              <Button grow icon="create-outline" label={t('edit')} onPress={edit} />
              {user && (
                <Button
                  grow
                  variant="outline"
                  icon="print"
                  label={t('print')}
                  busy={printing.isPending}
                  onPress={print}
                />
              )}
            </Row>
          </>
        )}
      </TwoPanes>
      {editing && !expiredUserId && <LostCardSheet {...kept} onClose={() => setEditing(false)} />}
    </Page>
  );
}
