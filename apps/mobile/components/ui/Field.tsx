import { colors, sizes, space, strokes } from '@sesafar/design-tokens';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { IconText } from './IconText';
import { Column } from './Layout';
import { OnOlive, useOnOlive } from './OnOlive';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  /** Takes an equal share of a row. */
  grow?: boolean;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" grow={grow}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <IconText icon="alert-circle" variant="small" tone="wrong" role="alert">
          {error}
        </IconText>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export interface FieldBoxProps extends Omit<TextInputProps, 'error' | 'onFocus' | 'onBlur'>, Pick<FieldProps, 'error'> {
  /** Draws what is inside the outline, from the props that Paper has made for a text input. */
  render: NonNullable<TextInputProps['render']>;
  /** With round ends, for writing a message. */
  round?: boolean;
  onBlur?: () => void;
}

/** Paper's outlined input, which every field shares. */
export function FieldBox({ error, round, render, onBlur, ...input }: FieldBoxProps): ReactElement {
  const edge = useOnOlive() ? colors.gold : colors.olive;
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      mode="outlined"
      dense
      error={Boolean(error)}
      textColor={colors.text}
      outlineColor={edge}
      activeOutlineColor={edge}
      outlineStyle={[styles.box, round && styles.round, focused && styles.focused, input.disabled && styles.disabled]}
      {...input}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        onBlur?.();
      }}
      render={(props) => (
        <View style={styles.inside}>
          <OnOlive value={false}>{render(props)}</OnOlive>
        </View>
      )}
    />
  );
}

interface PickerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  trailing?: ReactNode;
}

/** A field that opens something to choose from. */
export function PickerField({ text, placeholder, icon, onPress, trailing, ...field }: PickerFieldProps): ReactElement {
  const chosen = (
    <>
      <Touchable
        aria-label={`${field.label}: ${text ?? placeholder}`}
        disabled={field.disabled}
        onPress={onPress}
        style={styles.picker}
      >
        <Text grow tone={text ? 'plain' : 'muted'}>
          {text ?? placeholder}
        </Text>
        {!trailing && <Icon name={icon} />}
      </Touchable>
      {trailing}
    </>
  );
  return (
    <Field {...field}>
      <FieldBox error={field.error} disabled={field.disabled} render={() => chosen} />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: strokes.outline, backgroundColor: colors.white },
  round: { borderRadius: sizes.target / 2 },
  focused: { outlineColor: colors.gold, outlineStyle: 'solid', outlineWidth: strokes.outline },
  disabled: { borderColor: colors.rule, backgroundColor: colors.paper },
  inside: { flexDirection: 'row', alignItems: 'center', padding: strokes.outline },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
  },
});
