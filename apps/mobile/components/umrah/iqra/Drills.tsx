import type { Drill } from '@sesafar/companion';
import { colors, space } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArabicText, Card, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';

const LONGEST_WORD = 24;

/** A beginner must see every dot, so words are drawn large. A whole ayah stays nearer to reading size. */
export function DrillText({ drill: { arabic } }: { drill: Drill }): ReactElement {
  return (
    <ArabicText align="center" zoom={arabic.length > LONGEST_WORD ? 1.15 : 1.4}>
      {arabic}
    </ArabicText>
  );
}

function DrillCard({ drill }: { drill: Drill }): ReactElement {
  const language = useLanguage();
  const [shown, setShown] = useState(false);
  return (
    <Card
      variant={shown ? 'pale' : 'hairline'}
      padding="sm"
      gap="none"
      aria-expanded={shown}
      onPress={() => setShown(!shown)}
      style={[styles.card, shown && styles.shown]}
    >
      <DrillText drill={drill} />
      {/* It keeps its room while hidden, so that the page does not move under a tap. */}
      <Text strong align="center" aria-hidden={!shown} style={!shown && styles.hidden}>
        {drill.reading[language]}
      </Text>
    </Card>
  );
}

export function Drills({ drills }: { drills: Drill[] }): ReactElement {
  return (
    <View style={styles.rightToLeft}>
      {drills.map((drill) => (
        <DrillCard key={drill.arabic} drill={drill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rightToLeft: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: space.sm },
  // Just under a third, so that short drills line up in three columns.
  card: { flexGrow: 1, minWidth: '31.5%', maxWidth: '100%' },
  shown: { borderColor: colors.olive },
  hidden: { opacity: 0 },
});
