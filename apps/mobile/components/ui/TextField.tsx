import { colors, sizes, space, typeScale } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Field, FieldBox, type FieldBoxProps, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useTextScale } from './use-text-scale';

export interface TextFieldProps
  extends FieldProps, Omit<FieldBoxProps, 'label' | 'value' | 'onChange' | 'onChangeText' | 'render'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Large, spaced and centred, for a sign-in code. */
  code?: boolean;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  value,
  onChange,
  icon,
  leading,
  trailing,
  code,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const fontSize = typeScale[code ? 'total' : 'body'].fontSize * useTextScale();
  const lead = leading ?? (icon && <Icon name={icon} />);
  return (
    <Field {...{ label, hideLabel, hint, error, grow }}>
      <FieldBox
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={error}
        cursorColor={colors.olive}
        // Lifts Paper's limit of one and a half times.
        maxFontSizeMultiplier={0}
        // A field grows with its text. iOS lifts it above the keyboard only if it does not scroll by itself.
        scrollEnabled={false}
        {...input}
        value={value ?? ''}
        onChangeText={onChange}
        render={(props) => (
          <>
            {lead ? <View style={styles.leading}>{lead}</View> : null}
            <TextInput
              {...props}
              placeholderTextColor={colors.muted}
              // Paper would measure it for a floating label, and fix its height.
              onLayout={input.onLayout}
              style={[
                styles.input,
                { fontSize },
                Boolean(lead) && styles.led,
                input.multiline && styles.multiline,
                code && styles.code,
                style,
              ]}
            />
            {trailing}
          </>
        )}
      />
    </Field>
  );
}

/** Its label is also its placeholder. */
export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation('kit');
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value ? (
          <IconButton
            icon="close-circle"
            size="md"
            tone="muted"
            label={t('clearSearch')}
            onPress={() => props.onChange('')}
          />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  leading: { paddingLeft: space.md },
  // The box draws the focus ring, around the icons too.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  led: { paddingLeft: space.sm },
  multiline: {
    minHeight: sizes.textArea,
    paddingVertical: space.md,
    textAlignVertical: 'top',
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  code: {
    textAlign: 'center',
    letterSpacing: space.sm,
    paddingVertical: space.sm,
    fontWeight: typeScale.total.fontWeight,
  },
});
