import { space } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bundled, ContentWidth, SearchField } from '@/components/ui';
import { useQuran } from '@/hooks/umrah/use-quran';
import { Contents } from './Contents';
import { SearchResults } from './SearchResults';

const LONGEST_SEARCH = 100;

export function QuranTab(): ReactElement {
  const { t } = useTranslation('quran');
  const [typed, setTyped] = useState('');
  return (
    <>
      <ContentWidth padding="lg" style={styles.search}>
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          maxLength={LONGEST_SEARCH}
          value={typed}
          onChange={setTyped}
        />
      </ContentWidth>
      <Bundled padded query={useQuran()}>
        {(quran) => (typed.trim() ? <SearchResults quran={quran} typed={typed} /> : <Contents quran={quran} />)}
      </Bundled>
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: space.sm } });
