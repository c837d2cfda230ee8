import { widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConsolePage } from '@/components/console/ConsolePage';
import { EmptyState, type QueryState, Segments } from '@/components/ui';
import { useUser } from '@/hooks/use-session';

const pages = { sales: '/partner/sales', payouts: '/partner/sales/payouts' };
type Part = keyof typeof pages;

/** One of the two parts of Sales and payouts. */
export function MoneyPage({
  part,
  query,
  children,
}: {
  part: Part;
  query: QueryState;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['payouts', 'partner']);
  const title = t('partner:sections.sales');
  if (useUser()?.staff)
    return (
      <ConsolePage title={title}>
        <EmptyState icon="lock-closed" {...t('ownerOnly', { returnObjects: true })} />
      </ConsolePage>
    );
  return (
    <ConsolePage title={title} query={query}>
      <View style={styles.parts}>
        <Segments
          label={title}
          options={(Object.keys(pages) as Part[]).map((value) => ({ value, label: t(`parts.${value}`) }))}
          value={part}
          onChange={(chosen) => chosen !== part && router.replace(pages[chosen])}
        />
      </View>
      {children}
    </ConsolePage>
  );
}

const styles = StyleSheet.create({ parts: { maxWidth: widths.form } });
