import { parsePosition } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text, useField } from '@/components/ui';
import { writePosition } from '@/lib/console/partner/offering-form';
import { FactField, factQuestions } from './FactFields';
import type { FieldsProps } from './OfferingFields';
import { PositionField } from './PositionField';

type StayProps = FieldsProps & { name: `facts.stays.${number}` };

function StayPosition({ control, name }: StayProps): ReactElement {
  const [lat, lng] = [useField(control, `${name}.lat`), useField(control, `${name}.lng`)];
  const [typed, setTyped] = useState(writePosition({ lat: lat.value, lng: lng.value }));

  function change(text = ''): void {
    const place = parsePosition(text);
    setTyped(text);
    lng.onChange(place?.lng);
    // No schema lets NaN through, so text that cannot be read is not saved as no position.
    lat.onChange(place?.lat ?? (text.trim() ? NaN : undefined));
  }

  return (
    <PositionField
      {...lat}
      city={useWatch({ control, name: `${name}.city` }) ?? 'makkah'}
      value={typed}
      onChange={change}
    />
  );
}

/** Where a package's hotel is, for the lost card. It stays folded until it is wanted. */
export function StayAddressFields({ control, name }: StayProps): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  const [address, arabicName, lat] = useWatch({
    control,
    name: [`${name}.address`, `${name}.arabicName`, `${name}.lat`],
  });
  const [unfolded, setUnfolded] = useState(Boolean(address || arabicName || lat));
  if (!unfolded) {
    return (
      <Row>
        <Button variant="plain" icon="location-outline" label={t('addAddress')} onPress={() => setUnfolded(true)} />
      </Row>
    );
  }
  return (
    <>
      <Text variant="small" tone="muted">
        {t('addressHint')}
      </Text>
      <FactField control={control} name={`${name}.address`} asking={factQuestions().address} />
      <FactField control={control} name={`${name}.arabicName`} asking={factQuestions().arabicName} />
      <StayPosition control={control} name={name} />
    </>
  );
}
