import type { Dua } from '@sesafar/companion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArabicText, Card, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/lib/figures';

export function DuaCard({ dua }: { dua: Dua }): ReactElement {
  const { t } = useTranslation('manasik');
  const language = useLanguage();
  return (
    <Card fill>
      <Text variant="label" tone="muted" align="center">
        {dua.occasion[language]}
      </Text>
      <ArabicText align="center">{dua.arabic}</ArabicText>
      <Text strong align="center">
        {dua.reading[language]}
      </Text>
      <Text variant="small" align="center">
        {dua.meaning[language]}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {dotted(
          dua.ayahs.length > 0 && t('sources.quran', { ayahs: dua.ayahs.join(', ') }),
          t(`sources.${dua.source}`),
        )}
      </Text>
    </Card>
  );
}
