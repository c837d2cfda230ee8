import { sizes, space } from '@sesafar/design-tokens';
import { type ReactElement, type Ref, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { Chip } from './Chip';
import { useOnOlive } from './OnOlive';
import type { ChoiceProps } from './options';
import { useWidthBesideRail } from './use-wide';

interface ChipRowProps extends Pick<ViewProps, 'children' | 'role' | 'aria-label'> {
  /** One line that scrolls out to the page's edges. Otherwise chips wrap. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function ChipRow({ scroll, scrollRef, ...rest }: ChipRowProps): ReactElement {
  if (!scroll) return <View {...rest} style={[styles.trimmed, styles.chips, styles.wrapped]} />;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.trimmed, styles.scroller]}
    >
      <View {...rest} style={[styles.chips, styles.line]} />
    </ScrollView>
  );
}

/** Choose one. On the header's band these are tabs in one line, and on paper radio buttons. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }): ReactElement {
  const onOlive = useOnOlive();
  const scrolls = scroll ?? onOlive;
  const scroller = useRef<ScrollView>(null);
  const width = useWidthBesideRail();
  const [ends, setEnds] = useState<Record<string, number>>({});
  const chosenEnd = ends[String(value)];
  useEffect(() => {
    // Brings part of the next chip into view too, to show that the row goes on.
    if (chosenEnd !== undefined)
      scroller.current?.scrollTo({ x: Math.max(0, chosenEnd + sizes.target - width), animated: false });
  }, [chosenEnd, width]);

  return (
    <ChipRow role={onOlive ? 'tablist' : 'radiogroup'} aria-label={label} scroll={scrolls} scrollRef={scroller}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={onOlive ? 'tab' : 'radio'}
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={
            scrolls
              ? ({ nativeEvent: { layout } }) =>
                  setEnds((known) => ({ ...known, [String(option.value)]: layout.x + layout.width }))
              : undefined
          }
        />
      ))}
    </ChipRow>
  );
}

interface MultiChipsProps<Value> extends Pick<ChoiceProps<Value>, 'label' | 'options'> {
  value: readonly NoInfer<Value>[] | undefined;
  onChange: (value: NoInfer<Value>[]) => void;
}

/** Choose any number. */
export function MultiChips<Value>({ label, options, value = [], onChange }: MultiChipsProps<Value>): ReactElement {
  return (
    <ChipRow role="group" aria-label={label}>
      {options.map((option) => {
        const selected = value.includes(option.value);
        return (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={selected ? 'checkmark' : option.icon}
            disabled={option.disabled}
            selected={selected}
            onPress={() =>
              onChange(selected ? value.filter((kept) => kept !== option.value) : [...value, option.value])
            }
          />
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  // A chip's target is taller than its pill, and the spare height must not read as a gap.
  trimmed: { marginVertical: (sizes.pill - sizes.target) / 2 },
  chips: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  line: { paddingHorizontal: space.lg },
});
