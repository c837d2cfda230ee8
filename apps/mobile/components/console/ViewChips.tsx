import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, useWide } from '@/components/ui';

interface ViewChipsProps<Name> {
  views: readonly Name[];
  labelOf: (view: Name) => string;
  /** Puts "All" first, as no view. */
  withAll?: boolean;
  value: NoInfer<Name> | undefined;
  onChange: (view: NoInfer<Name> | undefined) => void;
}

/** Chooses which part of a list shows. A mouse cannot swipe, so on a desk the chips wrap. */
export function ViewChips<Name extends string>({
  views,
  labelOf,
  withAll,
  ...choice
}: ViewChipsProps<Name>): ReactElement {
  const { t } = useTranslation('consoles');
  const options = views.map((value) => ({ value, label: labelOf(value) }));
  return (
    <ChoiceChips<Name | undefined>
      {...choice}
      scroll={!useWide()}
      label={t('show')}
      options={withAll ? [{ value: undefined, label: t('all') }, ...options] : options}
    />
  );
}
