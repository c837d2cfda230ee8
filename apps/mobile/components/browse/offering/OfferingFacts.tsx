import type { Offering } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Grid, Icon, type IconName, IconText, Row, Section, Text, type Tone } from '@/components/ui';
import { describeFacts, type Described, type FactLine } from '@/lib/browse/offering-facts';

const isList = ({ name }: FactLine): boolean => name === 'amenities' || name === 'contents';

interface TickListProps {
  title: string;
  points: readonly string[];
  icon?: IconName;
  iconTone?: Tone;
}

function TickList({ title, points, icon = 'checkmark-circle', iconTone = 'good' }: TickListProps): ReactElement | null {
  if (points.length === 0) return null;
  return (
    <Section title={title}>
      <Grid maxColumns={2} gap="sm">
        {points.map((point, index) => (
          <IconText key={index} variant="small" tone="plain" icon={icon} iconTone={iconTone}>
            {point}
          </IconText>
        ))}
      </Grid>
    </Section>
  );
}

/** The category's facts, then what the price does and does not cover. */
export function OfferingFacts({
  offering,
}: {
  offering: Described & Pick<Offering, 'inclusions' | 'exclusions'>;
}): ReactElement {
  const { t } = useTranslation(['offering', 'facts']);
  const stated = describeFacts(offering).filter(({ lines }) => lines.length > 0);
  const brief = stated.filter((fact) => !isList(fact));
  return (
    <>
      {brief.length > 0 && (
        <Section title={t('glance')}>
          <Grid maxColumns={2}>
            {brief.map(({ name, icon, lines }) => (
              <Row key={name} align="start">
                <Icon name={icon} size="sm" />
                <Column grow gap="none">
                  <Text variant="caption" tone="muted">
                    {t(`facts:names.${name}`)}
                  </Text>
                  {lines.map((line, index) => (
                    <Text key={index} variant={index === 0 ? 'label' : 'caption'}>
                      {line}
                    </Text>
                  ))}
                </Column>
              </Row>
            ))}
          </Grid>
        </Section>
      )}
      {stated.filter(isList).map(({ name, lines }) => (
        <TickList key={name} title={t(`facts:names.${name}`)} points={lines} />
      ))}
      <TickList title={t('included')} points={offering.inclusions} />
      <TickList title={t('excluded')} points={offering.exclusions} icon="close-circle-outline" iconTone="muted" />
    </>
  );
}
