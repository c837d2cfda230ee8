import type { Surah } from '@sesafar/companion';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArabicText, Card, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/lib/figures';
import { useReadingLook } from './use-reading-look';

/** Keeps the basmala to one line of a phone. */
const BASMALA_SHARE = 0.85;

export function SurahHeading({ surah, children }: { surah: Surah; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('quran');
  const { zoom, ink, markedCard } = useReadingLook();
  return (
    <Card variant="cream" gap="xs" style={markedCard}>
      {children}
      <Text variant="small" tone={ink} align="center">
        {dotted(
          t('surah', { number: surah.number }),
          surah.meaning[useLanguage()],
          t('ayahs', { count: surah.ayahCount }),
          t(surah.meccan ? 'meccan' : 'medinan'),
        )}
      </Text>
      {surah.basmala && (
        <ArabicText level={2} align="center" tone={ink} zoom={zoom * BASMALA_SHARE}>
          {surah.basmala}
        </ArabicText>
      )}
    </Card>
  );
}
