import { colors, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

interface FieldBoxProps extends Pick<FieldProps, 'error' | 'disabled'> {
  focused?: boolean;
  children: ReactNode;
}

/** The outline that every input shares. */
export function FieldBox({ error, disabled, focused, children }: FieldBoxProps): ReactElement {
  const onOlive = useOnOlive();
  return (
    <View
      style={[
        styles.box,
        onOlive && styles.onOlive,
        focused && styles.focused,
        Boolean(error) && styles.wrong,
        disabled && styles.disabled,
      ]}
    >
      <OnOlive value={false}>{children}</OnOlive>
    </View>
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
  return (
    <Field {...field}>
      <FieldBox error={field.error} disabled={field.disabled}>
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
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: strokes.outline,
    borderColor: colors.olive,
    backgroundColor: colors.white,
  },
  onOlive: { borderColor: colors.gold },
  focused: { outlineColor: colors.gold, outlineStyle: 'solid', outlineWidth: strokes.outline },
  wrong: { borderColor: colors.wrong },
  disabled: { borderColor: colors.rule, backgroundColor: colors.paper },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
  },
});
