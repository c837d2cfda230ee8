import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, Row, Section, TextField, useField } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';

export function MeetingFields({ checkout: { offering, form } }: { checkout: CheckoutState }): ReactElement {
  const { t } = useTranslation('checkout', { keyPrefix: 'meeting' });
  const { category, daily, facts } = offering;
  const ride = facts.airportPickup ? 'airport' : 'ride';
  const kind = category === 'guide' ? 'guide' : ride;
  return (
    <Section title={t(`titles.${kind}`)}>
      <TextField
        label={t('place')}
        placeholder={t('example', { text: t(`places.${kind}`) })}
        {...useField(form.control, 'meeting.place')}
      />
      <Row gap="md" align="start">
        <TextField
          grow
          label={t(daily ? 'time' : 'timeIfAny')}
          placeholder={t('example', { text: t('timeExample') })}
          hint={t('timeHint')}
          keyboardType="numbers-and-punctuation"
          autoComplete="off"
          {...useField(form.control, 'meeting.time')}
        />
        {facts.airportPickup && (
          <FormField control={form.control} name="meeting.flightNo">
            {(field) => (
              <TextField
                grow
                label={t('flightNo')}
                placeholder={t('example', { text: 'GA 980' })}
                autoCapitalize="characters"
                autoCorrect={false}
                {...field}
              />
            )}
          </FormField>
        )}
      </Row>
      <TextField
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        {...useField(form.control, 'meeting.phone')}
      />
    </Section>
  );
}
