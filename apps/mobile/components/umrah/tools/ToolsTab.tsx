import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Grid, IconText, IconTile, ListRow, Scroll, TwoPanes, useWide } from '@/components/ui';
import { LostShortcut } from '@/components/umrah/emergency/LostButton';
import { GroupCard } from '@/components/umrah/groups/GroupCard';
import { useGroups } from '@/hooks/umrah/use-groups';
import { useRate } from '@/hooks/umrah/use-travel-facts';
import { formatNumber } from '@/lib/figures';
import { useLocalPrefs } from '@/stores/local-prefs';

const opening = (href: string) => (): void => router.push(href);

export function ToolsTab(): ReactElement {
  const { t } = useTranslation(['tools', 'emergency', 'groups', 'explore', 'duas']);
  const wide = useWide();
  const done = useLocalPrefs((prefs) => prefs.dhikrCount);
  const group = useGroups().data?.items[0];
  const rate = useRate();
  const groups = (
    <CardList variant="outlined">
      <ListRow
        icon="people"
        title={t('groups:title')}
        subtitle={t(group ? 'groups:others' : 'groups:summary')}
        onPress={opening('/groups')}
      />
    </CardList>
  );
  return (
    <Scroll>
      <TwoPanes
        lead={
          <>
            <LostShortcut />
            {group && <GroupCard group={group} />}
            {wide && groups}
          </>
        }
      >
        <Grid maxColumns={2}>
          <IconTile
            icon="hands-praying"
            title={t('counter.title')}
            subtitle={done ? t('counter.soFar', { done: formatNumber(done) }) : t('counter.summary')}
            onPress={opening('/tools/counter')}
          />
          <IconTile
            icon="swap-horizontal"
            title={t('currency.title')}
            subtitle={rate ? t('currency.riyalRate', { rate: formatRupiah(rate.idrPerSar) }) : t('currency.summary')}
            onPress={opening('/tools/currency')}
          />
          <IconTile
            icon="call"
            title={t('emergency:title')}
            subtitle={t('emergency:summary')}
            onPress={opening('/tools/emergency')}
          />
          <IconTile
            icon="compass"
            title={t('explore:title')}
            subtitle={t('explore:summary')}
            onPress={opening('/explore')}
          />
        </Grid>
        <CardList variant="outlined">
          <ListRow icon="book" title={t('duas:title')} subtitle={t('duas:summary')} onPress={opening('/duas')} />
        </CardList>
        {!wide && groups}
        <IconText icon="cloud-offline" variant="caption" tone="muted">
          {t('offline')}
        </IconText>
      </TwoPanes>
    </Scroll>
  );
}
