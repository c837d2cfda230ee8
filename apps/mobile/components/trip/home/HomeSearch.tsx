import { catalogFilters, MAX_SEARCH_LENGTH } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, OnOlive, SearchField } from '@/components/ui';

/** Searches every category. */
export function HomeSearch(): ReactElement {
  const { t } = useTranslation('catalog');
  const [typed, setTyped] = useState('');

  function search(): void {
    const q = catalogFilters.shape.q.safeParse(typed).data;
    setTyped('');
    router.navigate({ pathname: '/services', params: { category: 'all', ...(q && { q }) } });
  }

  return (
    <View style={styles.field}>
      {/* The gold edge that the catalog's own field has. */}
      <OnOlive value>
        <SearchField
          label={t('search.all')}
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={search}
          trailing={typed ? <IconButton icon="arrow-forward" label={t('searchNow')} onPress={search} /> : null}
        />
      </OnOlive>
    </View>
  );
}

const styles = StyleSheet.create({ field: { width: '100%', maxWidth: widths.reading, alignSelf: 'center' } });
