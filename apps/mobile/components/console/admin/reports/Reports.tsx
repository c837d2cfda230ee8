import { reportStates } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleList } from '@/components/console/ConsoleList';
import { ItemCard } from '@/components/console/ItemCard';
import { useLinkedChoice } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { IconDisc, Text } from '@/components/ui';
import { useApiList } from '@/hooks/use-api';
import { formatRecent } from '@/lib/elapsed';
import { dotted } from '@/lib/figures';
import { kindIcons, ReportPane } from './ReportPane';

export function Reports(): ReactElement {
  const { t } = useTranslation(['reportQueue', 'report']);
  const [state = 'open', setState] = useLinkedChoice('show', reportStates);
  return (
    <ConsoleList
      title={t('title')}
      detailTitle={t('one')}
      icon="flag"
      query={useApiList('listReports', { state })}
      filters={
        <ViewChips views={reportStates} labelOf={(name) => t(`states.${name}`)} value={state} onChange={setState} />
      }
      empty={t(state === 'open' ? 'noneOpen' : 'noneDecided', { returnObjects: true })}
      renderItem={({ kind, reason, partner, text, createdAt }, choice) => (
        <ItemCard
          {...choice}
          leading={<IconDisc icon={kindIcons[kind]} />}
          title={t(`report:reasons.${reason}`)}
          caption={dotted(t(`kinds.${kind}`), partner.name, formatRecent(createdAt))}
        >
          {text ? (
            <Text variant="small" numberOfLines={2}>
              {text}
            </Text>
          ) : null}
        </ItemCard>
      )}
      renderDetail={(id, choose) => <ReportPane id={id} onDecided={() => choose(undefined)} />}
    />
  );
}
