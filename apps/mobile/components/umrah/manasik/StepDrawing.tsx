import type { Step } from '@sesafar/companion';
import { colors, radii, sizes, space, strokes, widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { stepDrawings } from '@/assets/manasik';
import { Card, Picture, Text } from '@/components/ui';

export function StepDrawing({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation('manasik');
  const { source, labels = [] } = stepDrawings[step.id];
  return (
    <Card variant="cream" padding="none" aria-hidden>
      <Picture source={source} aspectRatio={3 / 2} radius="none" />
      {labels.map(([name, left, top]) => (
        <View key={name} style={[styles.anchor, { left: `${left}%`, top: `${top}%` }]}>
          <Text variant="caption" strong maxScale={1} style={styles.label}>
            {t(`labels.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: widths.tile,
    height: sizes.pill,
    marginLeft: -widths.tile / 2,
    marginTop: -sizes.pill / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    paddingHorizontal: space.xs,
    borderRadius: radii.tag,
    borderWidth: strokes.hairline,
    borderColor: colors.olive,
    backgroundColor: colors.white,
  },
});
