import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, Field } from '@/components/ui';
import { unset, type CatalogView, type FilterName, type Narrowing } from '@/lib/browse/catalog-link';

export interface DraftProps {
  draft: CatalogView;
  change: (filters: Narrowing) => void;
}

interface FilterChipsProps extends DraftProps {
  label: string;
  /** The filters that a chip sets together. */
  names: readonly FilterName[];
  presets: readonly (Narrowing & { label: string })[];
}

/** "Any", then a chip for each preset. */
export function FilterChips({ label, names, presets, draft, change }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('filters');
  const choices = [{ label: t('any') }, ...presets].map(({ label: value, ...filters }) => ({
    value,
    label: value,
    filters: { ...unset(names), ...filters },
  }));
  const chosen = choices.find(({ filters }) => names.every((name) => filters[name] === draft[name]));
  return (
    <Field label={label}>
      <ChoiceChips
        label={label}
        options={choices}
        value={chosen?.value}
        onChange={(value) => change({ ...choices.find((choice) => choice.value === value)?.filters })}
      />
    </Field>
  );
}
