import { builtInEmergencyNumbers } from '@sesafar/companion';
import { colors } from '@sesafar/design-tokens';
import { formatPhone } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CardList, Grid, Icon, ListRow, Row, Section, Text } from '@/components/ui';
import { useEmergencyNumbers } from '@/hooks/umrah/use-travel-facts';
import { useLanguage } from '@/hooks/use-language';
import { call } from '@/lib/call';

export function EmergencyNumbers(): ReactElement {
  const { t } = useTranslation('emergency');
  const language = useLanguage();
  const entered = useEmergencyNumbers().data?.items ?? [];
  const added = entered.filter(({ number }) => !builtInEmergencyNumbers.some((builtIn) => builtIn.number === number));
  const numbers = [...builtInEmergencyNumbers, ...added].map(({ name, number, urgent }) => {
    const shown = { name: name[language], number: formatPhone(number) };
    return { ...shown, urgent, press: { 'aria-label': t('call', shown), onPress: () => call(number) } };
  });
  const others = numbers.filter(({ urgent }) => !urgent);

  return (
    <Section title={t('numbers')} hint={t('where')}>
      <Grid maxColumns={2}>
        {numbers
          .filter(({ urgent }) => urgent)
          .map(({ name, number, press }, index) => (
            <Card key={index} {...press} fill gap="none" style={styles.urgent}>
              <Row justify="between">
                <Text variant="total" tone="inverse">
                  {number}
                </Text>
                <Icon name="call" size="lg" tone="inverse" />
              </Row>
              <Text variant="label" tone="inverse">
                {name}
              </Text>
            </Card>
          ))}
      </Grid>
      {others.length > 0 && (
        <CardList>
          {others.map(({ name, number, press }, index) => (
            <ListRow
              key={index}
              {...press}
              chevron={false}
              leading={<Icon name="call" />}
              title={name}
              trailing={<Text variant="price">{number}</Text>}
            />
          ))}
        </CardList>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ urgent: { backgroundColor: colors.wrong, borderColor: colors.wrong } });
