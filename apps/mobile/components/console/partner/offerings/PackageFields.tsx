import { MAX_STAYS, MAX_TRIP_DAYS } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { cities } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { type FieldArray, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceChips, FormField, Grid, Row, Section, Tag, TextField, toast } from '@/components/ui';
import type { OfferingValues } from '@/lib/console/partner/offering-form';
import { Arrange } from './Arrange';
import { FactField, factQuestions } from './FactFields';
import type { FieldsProps } from './OfferingFields';
import { StayAddressFields } from './StayAddressFields';

type ListName = 'facts.stays' | 'facts.itinerary';

interface OrderedListProps extends FieldsProps {
  name: ListName;
  title: string;
  addLabel: string;
  itemName: (number: number) => string;
  blank: FieldArray<OfferingValues, ListName>;
  max: number;
  children: (index: number) => ReactNode;
}

function OrderedList({
  control,
  name,
  title,
  addLabel,
  itemName,
  blank,
  max,
  children,
}: OrderedListProps): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  const { fields, append, insert, swap, remove } = useFieldArray({ control, name });
  const typed = useWatch({ control, name });

  function removeWithUndo(index: number): void {
    const removed = typed?.[index] ?? blank;
    remove(index);
    toast(t('removed', { item: itemName(index + 1) }), {
      action: { label: t('undo'), onPress: () => insert(index, removed) },
    });
  }

  return (
    <Section title={title}>
      {fields.map(({ id }, index) => (
        <Card key={id} gap="md" role="group" aria-label={itemName(index + 1)}>
          <Row wrap justify="between">
            <Tag tone="solid" label={itemName(index + 1)} />
            <Arrange
              item={itemName(index + 1)}
              index={index}
              count={fields.length}
              onSwap={swap}
              onRemove={removeWithUndo}
            />
          </Row>
          {children(index)}
        </Card>
      ))}
      {fields.length < max && <Button variant="outline" icon="add" label={addLabel} onPress={() => append(blank)} />}
    </Section>
  );
}

export function StayFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'catalog', 'facts']);
  return (
    <OrderedList
      control={control}
      name="facts.stays"
      title={t('form.stays')}
      addLabel={t('form.addStay')}
      itemName={(number) => t('form.stay', { number })}
      blank={{ city: 'makkah' }}
      max={MAX_STAYS}
    >
      {(index) => (
        <>
          <FormField control={control} name={`facts.stays.${index}.city`}>
            {({ value, onChange }) => (
              <ChoiceChips
                label={t('form.city')}
                options={cities.map((city) => ({ value: city, label: t(`catalog:cities.${city}`) }))}
                value={value}
                onChange={onChange}
              />
            )}
          </FormField>
          <FactField
            control={control}
            name={`facts.stays.${index}.hotelName`}
            asking={{ kind: 'text', label: t('form.hotelName') }}
          />
          <Grid minItemWidth={widths.fact} maxColumns={3}>
            <FactField control={control} name={`facts.stays.${index}.stars`} asking={factQuestions().stars} />
            <FactField
              control={control}
              name={`facts.stays.${index}.nights`}
              asking={{ kind: 'number', label: t('form.nights') }}
            />
            <FactField
              control={control}
              name={`facts.stays.${index}.distanceMetres`}
              asking={{ kind: 'number', unit: 'metres', label: t('facts:names.distance') }}
            />
          </Grid>
          <StayAddressFields control={control} name={`facts.stays.${index}`} />
        </>
      )}
    </OrderedList>
  );
}

export function ItineraryFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  return (
    <OrderedList
      control={control}
      name="facts.itinerary"
      title={t('itinerary')}
      addLabel={t('addDay')}
      itemName={(number) => t('day', { number })}
      blank={{ title: '', description: '' }}
      max={MAX_TRIP_DAYS}
    >
      {(index) => (
        <>
          <FactField
            control={control}
            name={`facts.itinerary.${index}.title`}
            asking={{ kind: 'text', label: t('dayTitle') }}
          />
          <FormField control={control} name={`facts.itinerary.${index}.description`}>
            {(field) => <TextField multiline label={t('dayDetails')} {...field} />}
          </FormField>
        </>
      )}
    </OrderedList>
  );
}
