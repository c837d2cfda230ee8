import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '@/components/ui';

interface ArrangeProps {
  /** Its name, such as "Day 3". */
  item: string;
  index: number;
  count: number;
  /** The list runs across, not down. */
  across?: boolean;
  onSwap: (index: number, other: number) => void;
  onRemove: (index: number) => void;
}

/** Moves an item of an ordered list, or removes it. Buttons, unlike dragging, work from a keyboard too. */
export function Arrange({ item, index, count, across, onSwap, onRemove }: ArrangeProps): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'kit']);
  return (
    <Row gap="none" justify="between">
      <IconButton
        size="md"
        icon={across ? 'arrow-back' : 'arrow-up'}
        label={t('form.earlier', { item })}
        disabled={index === 0}
        onPress={() => onSwap(index, index - 1)}
      />
      <IconButton
        size="md"
        icon={across ? 'arrow-forward' : 'arrow-down'}
        label={t('form.later', { item })}
        disabled={index === count - 1}
        onPress={() => onSwap(index, index + 1)}
      />
      <IconButton
        size="md"
        icon="trash-outline"
        label={t('kit:remove', { label: item })}
        onPress={() => onRemove(index)}
      />
    </Row>
  );
}
