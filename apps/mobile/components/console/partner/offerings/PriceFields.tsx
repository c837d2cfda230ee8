import { useWatch } from 'react-hook-form';
import type { Offering } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import {
  baseRoomOf,
  bedsIn,
  type Category,
  categoryUnits,
  dailyCategories,
  formatRupiah,
  roomSharings,
} from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, Field, FormField, Grid, MoneyField, Notice, useField } from '@/components/ui';
import type { OfferingValues } from '@/lib/console/partner/offering-form';
import type { FieldsProps } from './OfferingFields';

type PriceProps = FieldsProps & { category: Category; saved?: Offering };

const dayOf = (category: Category): 'night' | 'day' => (category === 'hotel' ? 'night' : 'day');

function SaleField({ control, category, saved }: PriceProps): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form.sold' });
  const { value, onChange, error } = useField(control, 'daily');
  const frozen = saved?.slots.some(({ booked }) => booked > 0);
  const nameOf = (daily: boolean): 'night' | 'day' | 'fixed' => (daily ? dayOf(category) : 'fixed');
  return (
    <Field label={t('label')} hint={frozen ? t('frozen') : t(`${nameOf(value)}Hint`)} error={error}>
      <ChoiceChips
        label={t('label')}
        options={[false, true].map((daily) => ({
          value: daily,
          label: t(nameOf(daily)),
          disabled: frozen && daily !== saved?.daily,
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

function RoomFields({ control }: FieldsProps): ReactElement | null {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form.rooms' });
  const { priceIdr, extras, base } = useWatch({
    control,
    compute: (values: OfferingValues) => ({
      priceIdr: values.priceIdr,
      extras: values.roomExtras,
      base: baseRoomOf(values),
    }),
  });
  const rooms = roomSharings.filter((room) => room !== base && (bedsIn[room] < bedsIn[base] || room in extras));
  if (rooms.length === 0) return null;
  return (
    <Field hideLabel label={t('label')} hint={t('hint', { beds: bedsIn[base] })}>
      <Grid minItemWidth={widths.tile} maxColumns={2}>
        {rooms.map((room) => (
          <FormField key={room} control={control} name={`roomExtras.${room}`}>
            {(field) => (
              <MoneyField
                label={t(room)}
                hint={
                  priceIdr && field.value ? t('comesTo', { price: formatRupiah(priceIdr + field.value) }) : undefined
                }
                {...field}
              />
            )}
          </FormField>
        ))}
      </Grid>
    </Field>
  );
}

export function PriceFields({ control, category, saved }: PriceProps): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'catalog']);
  const unit = useField(control, 'unit');
  const price = useField(control, 'priceIdr');
  const daily = useWatch({ control, name: 'daily' });
  const units = categoryUnits[category];
  const repriced = saved &&
    saved.status !== 'draft' &&
    price.value &&
    price.value !== saved.priceIdr && { from: formatRupiah(saved.priceIdr), to: formatRupiah(price.value) };
  const blockHint = category === 'hotel' ? t('form.roomPriceHint') : undefined;
  return (
    <>
      {dailyCategories.includes(category) && <SaleField control={control} category={category} saved={saved} />}
      {units.length > 1 && (
        <Field label={t('form.unit')}>
          <ChoiceChips
            label={t('form.unit')}
            options={units.map((value) => ({ value, label: t(`catalog:perUnit.${value}`) }))}
            value={unit.value}
            onChange={unit.onChange}
          />
        </Field>
      )}
      <MoneyField
        label={t(daily ? `form.priceOf.${dayOf(category)}` : 'form.price', {
          unit: t(`catalog:perUnit.${unit.value}`),
        })}
        hint={daily ? t('form.dailyPriceHint') : blockHint}
        {...price}
      />
      {repriced ? <Notice body={t('form.priceChange', repriced)} /> : null}
      {category === 'package' && <RoomFields control={control} />}
    </>
  );
}
