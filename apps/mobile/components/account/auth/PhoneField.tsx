import { sizes, space } from '@sesafar/design-tokens';
import { asciiDigits } from '@sesafar/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceSheet, Icon, Text, TextField, Touchable, type TextFieldProps } from '@/components/ui';

export const HOME_PREFIX = '+62';
const SAUDI_PREFIX = '+966';

/** What was typed wins over the code beside the field: a code of its own, or the 08 or 05 that tells its country. */
export function withPrefix(typed: string, prefix: string): string {
  const digits = asciiDigits(typed).replace(/\D/g, '');
  if (typed.includes('+') || digits.startsWith('00') || prefix === HOME_PREFIX) return typed;
  if (prefix === SAUDI_PREFIX && digits.startsWith('08')) return typed;
  const international = `+${digits}`;
  return international.startsWith(prefix) ? international : `${prefix} ${typed}`;
}

interface PhoneFieldProps extends TextFieldProps {
  prefix: string;
  prefixes: readonly string[];
  onPrefixChange: (prefix: string) => void;
}

export function PhoneField({ prefix, prefixes, onPrefixChange, ...field }: PhoneFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const [choosing, setChoosing] = useState(false);
  const chooser = (
    <Touchable aria-label={`${t('countryCode')}: ${prefix}`} onPress={() => setChoosing(true)} style={styles.prefix}>
      <Text strong>{prefix}</Text>
      <Icon name="chevron-down" size="sm" />
    </Touchable>
  );
  return (
    <>
      <TextField
        inputMode="tel"
        autoComplete="tel"
        placeholder={prefix === HOME_PREFIX ? t('phoneExample') : undefined}
        leading={field.value?.includes('+') ? undefined : chooser}
        {...field}
      />
      <ChoiceSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        label={t('countryCode')}
        options={prefixes.map((value) => ({ value, label: value }))}
        value={prefix}
        onChange={onPrefixChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prefix: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: sizes.target },
});
