import type { StoreLinks } from '@sesafar/contract';
import { APP_VERSION } from '@sesafar/rules';
import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, Platform } from 'react-native';
import { useDestination } from '@/components/account/destinations';
import { Banner, Button, CardList, ListRow, Page, Section, Shortcut, Text, toast } from '@/components/ui';
import { useOrdersWithKeptPapers } from '@/hooks/order/use-voucher';
import { useIsBooker } from '@/hooks/use-session';

function UpdateButton({ stores }: { stores: StoreLinks }): ReactElement {
  const { t } = useTranslation('shell', { keyPrefix: 'update' });
  if (Platform.OS === 'web') return <Button icon="refresh" label={t('reload')} onPress={() => void reloadAppAsync()} />;

  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const [link, store] = [stores[platform], t(`stores.${platform}`)];
  if (!link) return <Text strong>{t('findIn', { store })}</Text>;
  const open = (): void => void Linking.openURL(link).catch(() => toast(t('findIn', { store }), { tone: 'wrong' }));
  return <Button icon="download" label={t('openStore', { store })} onPress={open} />;
}

export function UpdateScreen({ stores }: { stores: StoreLinks }): ReactElement {
  const { t } = useTranslation(['shell', 'about', 'emergency', 'lostCard', 'umrah', 'voucher']);
  const [books, orders, destination] = [useIsBooker(), useOrdersWithKeptPapers(), useDestination()];
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Page brand worksOffline title={t('appName')} back={false}>
      <Banner icon="arrow-up-circle" title={t('update.title')} body={t('update.body')}>
        <UpdateButton stores={stores} />
      </Banner>
      <Section title={t('update.stillOpen')} hint={t('update.stillOpenHint')}>
        <Shortcut
          icon="kaaba"
          title={t('umrah:title')}
          subtitle={t('umrah:summary')}
          onPress={() => router.navigate('/umrah')}
        />
        <CardList>
          <ListRow
            icon="call"
            title={t('emergency:title')}
            subtitle={t('emergency:summary')}
            onPress={() => router.navigate('/tools/emergency')}
          />
          <ListRow
            icon="help-buoy"
            title={t('lostCard:title')}
            subtitle={t('lostCard:summary')}
            onPress={() => router.navigate('/lost')}
          />
          {books && <ListRow {...destination('schedule')} />}
          {books && <ListRow {...destination('documents')} />}
          {orders.map(({ id, code, title }) => (
            <ListRow
              key={id}
              icon="ticket"
              title={title}
              subtitle={`${t('voucher:title')} · ${code}`}
              onPress={() => router.navigate(`/orders/${id}/voucher`)}
            />
          ))}
        </CardList>
      </Section>
      <Text variant="caption" tone="muted" align="center">
        {t('about:version', { version: APP_VERSION })}
      </Text>
    </Page>
  );
}
