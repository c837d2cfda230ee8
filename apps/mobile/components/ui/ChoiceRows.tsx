import { sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from './Card';
import { Field } from './Field';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { RadioMark, SwitchMark } from './Marks';
import type { ChoiceProps } from './options';
import { Touchable } from './Touchable';

// Paper's checkbox can only be drawn from Material's icon font, which weighs 1.3 MB.
const ticks = { true: 'checkbox', false: 'square-outline', mixed: 'remove-circle' } as const;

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
  const mark = <Icon inline name={ticks[`${value}`]} size="lg" tone={row.disabled ? 'disabled' : 'plain'} />;
  return (
    <Field label={row.label} hideLabel error={error}>
      <ListRow {...asRow(row)} role="checkbox" aria-checked={value} leading={mark} onPress={() => onChange(!value)} />
    </Field>
  );
}

interface TickProps {
  label: string;
  value: boolean | 'mixed';
  onPress: () => void;
}

/** A checkbox whose row says what it is for. */
export function Tick({ label, value, onPress }: TickProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={value} onPress={onPress} style={styles.target}>
      <Icon name={ticks[`${value}`]} />
    </Touchable>
  );
}

export function SwitchRow({ value = false, onChange, ...row }: ToggleProps): ReactElement {
  const track = <SwitchMark on={value} disabled={row.disabled} />;
  return (
    <ListRow {...asRow(row)} role="switch" aria-checked={value} trailing={track} onPress={() => onChange(!value)} />
  );
}

interface RadioRowProps extends ChoiceRowProps {
  selected: boolean;
  onPress: () => void;
}

function RadioRow({ selected, onPress, ...row }: RadioRowProps): ReactElement {
  const mark = <RadioMark on={selected} disabled={row.disabled} />;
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
  target: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
