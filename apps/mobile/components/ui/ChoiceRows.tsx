import { colors, radii, sizes, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from './Card';
import { Field } from './Field';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import type { ChoiceProps } from './options';

interface ChoiceRowProps extends Pick<ListRowProps, 'trailing' | 'action' | 'disabled' | 'children'> {
  label: string;
  hint?: string;
}

interface ToggleProps extends ChoiceRowProps {
  value: boolean | undefined;
  onChange: (value: boolean) => void;
  error?: string;
}

function asRow({ label, hint, trailing, action, disabled, children }: ChoiceRowProps): ListRowProps {
  return {
    title: label,
    subtitle: hint,
    trailing,
    action,
    disabled,
    children,
    chevron: false,
    tone: disabled ? 'muted' : 'plain',
  };
}

export function CheckboxRow({ value = false, onChange, error, ...row }: ToggleProps): ReactElement {
  const mark = (
    <Icon inline name={value ? 'checkbox' : 'square-outline'} size="lg" tone={row.disabled ? 'disabled' : 'plain'} />
  );
  return (
    <Field label={row.label} hideLabel error={error}>
      <ListRow {...asRow(row)} role="checkbox" aria-checked={value} leading={mark} onPress={() => onChange(!value)} />
    </Field>
  );
}

export function SwitchRow({ value = false, onChange, ...row }: ToggleProps): ReactElement {
  const track = (
    <View style={[styles.track, value && styles.on, row.disabled && styles.disabled]}>
      <View style={styles.thumb}>{value && <Icon name="checkmark" size="xs" />}</View>
    </View>
  );
  return (
    <ListRow {...asRow(row)} role="switch" aria-checked={value} trailing={track} onPress={() => onChange(!value)} />
  );
}

interface RadioRowProps extends ChoiceRowProps {
  selected: boolean;
  onPress: () => void;
}

function RadioRow({ selected, onPress, ...row }: RadioRowProps): ReactElement {
  const mark = (
    <Icon inline name={selected ? 'radio-button-on' : 'radio-button-off'} tone={row.disabled ? 'disabled' : 'plain'} />
  );
  return <ListRow {...asRow(row)} role="radio" aria-checked={selected} leading={mark} onPress={onPress} />;
}

/** A radio row in a card of its own, for a weighty choice such as how to pay. */
export function RadioCard(props: RadioRowProps): ReactElement {
  return (
    <CardList variant={props.selected ? 'chosen' : 'hairline'}>
      <RadioRow {...props} />
    </CardList>
  );
}

export function RadioGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <CardList role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          {...option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  track: { width: sizes.target, padding: space.xs, borderRadius: radii.round, backgroundColor: colors.disabled },
  on: { alignItems: 'flex-end', backgroundColor: colors.olive },
  disabled: { backgroundColor: colors.rule },
  thumb: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
