import { type Order, orderReview } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { starSteps } from '@/components/browse/catalog/Rating';
import {
  ActionButton,
  Column,
  ConfirmDialog,
  Icon,
  Row,
  Text,
  TextField,
  Touchable,
  useField,
  type BoundField,
} from '@/components/ui';
import { useOrderChange } from '@/hooks/order/use-orders';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { dotted } from '@/lib/figures';

function StarPicker({ field: { value = 0, onChange, error } }: { field: BoundField<number> }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'review' });
  return (
    <Column gap="xs">
      <Row role="radiogroup" aria-label={t('rating')} gap="xs" justify="center">
        {starSteps.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('stars', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            style={styles.star}
          >
            <Icon name={count <= value ? 'star' : 'star-outline'} size="xl" tone="star" />
          </Touchable>
        ))}
      </Row>
      <Text variant="label" align="center" tone={error ? 'wrong' : 'muted'} aria-live="polite">
        {t('verdicts', { returnObjects: true })[value - 1] ?? t('tapAStar')}
      </Text>
    </Column>
  );
}

export function ReviewButton({ order, small }: { order: Order; small?: boolean }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'review' });
  const review = useOrderChange('reviewOrder');
  const form = useSchemaForm(orderReview, { text: '' });
  const stars = useField(form.control, 'stars');
  const words = useField(form.control, 'text');
  return (
    <ActionButton small={small} label={t(small ? 'short' : 'action')} done={t('sent')}>
      {({ dialog, follow }) => (
        <ConfirmDialog
          {...dialog}
          title={t('title')}
          body={dotted(order.title, order.partnerName)}
          confirmLabel={t('send')}
          onConfirm={() => void form.handleSubmit((given) => follow(review.mutateAsync({ id: order.id, ...given })))()}
        >
          <StarPicker field={stars} />
          <TextField multiline label={t('text')} hint={t('hint')} {...words} />
        </ConfirmDialog>
      )}
    </ActionButton>
  );
}

const styles = StyleSheet.create({
  star: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
