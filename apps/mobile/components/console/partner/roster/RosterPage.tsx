import { router, useLocalSearchParams } from 'expo-router';
import { colors, space, widths } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DepartureGroup } from '@/components/console/partner/group/DepartureGroup';
import { Column, Row, Segments, useEnlargement, usePullToRefresh, useWide } from '@/components/ui';
import { BulkActions } from './BulkActions';
import { Buses } from './Buses';
import { DepartureHeading } from './DepartureHeading';
import { DepartureProgress } from './DepartureProgress';
import { Notices } from './Notices';
import type { RosterProps } from './open-roster';
import { People } from './People';
import { PersonSheet } from './PersonSheet';
import { Rooms } from './Rooms';
import { RosterFilters } from './RosterFilters';
import { useRosterView } from './use-roster-view';

/** In a lower window the page scrolls, so that the table keeps a few rows. */
const LEAST_DESK_HEIGHT = 560;

export function RosterPage({ roster, onRefresh }: RosterProps & { onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('roster');
  const [wide, enlargement] = [useWide(), useEnlargement()];
  const tabs =
    roster.hotels.length > 0
      ? (['people', 'rooms', 'buses', 'group', 'notices'] as const)
      : (['people', 'group', 'notices'] as const);
  const linked = useLocalSearchParams().tab;
  const tab = tabs.find((name) => name === linked) ?? 'people';
  const view = useRosterView(roster);
  const [openId, setOpenId] = useState<string>();
  const opened = roster.people.find(({ id }) => id === openId);
  const fitsWindow = wide && tab === 'people' && view.items.length > 0;
  const Toolbar = wide ? Row : Column;

  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={fitsWindow && [styles.fill, { minHeight: LEAST_DESK_HEIGHT * enlargement }]}
      >
        <Column padding="lg" grow={fitsWindow} style={styles.page}>
          <DepartureHeading roster={roster} />
          <DepartureProgress roster={roster} />
          <Toolbar {...(wide && { wrap: true })} gap="md" justify="between">
            <View style={wide ? [styles.tabs, { width: widths.listPane * enlargement }] : styles.band}>
              <Segments
                label={t('departure')}
                options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
                value={tab}
                onChange={(chosen) => router.setParams({ tab: chosen })}
              />
            </View>
            {tab === 'people' && roster.people.length > 0 && <RosterFilters roster={roster} view={view} />}
          </Toolbar>
          {tab === 'people' && <People roster={roster} view={view} onOpen={({ id }) => setOpenId(id)} />}
          {tab === 'rooms' && <Rooms roster={roster} />}
          {tab === 'buses' && <Buses roster={roster} />}
          {tab === 'group' && <DepartureGroup slotId={roster.departure.id} />}
          {tab === 'notices' && <Notices roster={roster} />}
        </Column>
      </ScrollView>
      {tab === 'people' && view.selection.chosen.length > 0 && (
        <Column paddingX="lg" paddingY="sm" style={styles.page}>
          <BulkActions roster={roster} selection={view.selection} />
        </Column>
      )}
      {opened && <PersonSheet roster={roster} person={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', maxWidth: widths.content, alignSelf: 'center' },
  tabs: { maxWidth: '100%' },
  // Five words need a small phone's whole width.
  band: { marginHorizontal: -space.lg, backgroundColor: colors.cream },
});
