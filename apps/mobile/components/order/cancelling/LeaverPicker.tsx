import type { Order } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, CheckboxRow, Column, Row, Tag, Text } from '@/components/ui';
import { canSplit } from '@/lib/order/leaving';

interface LeaverPickerProps {
  order: Order;
  value: string[];
  onChange: (travellerIds: string[]) => void;
}

export function LeaverPicker({ order, value, onChange }: LeaverPickerProps): ReactElement | null {
  const { t } = useTranslation('moves', { keyPrefix: 'leaving' });
  const { travellers, travellerIds } = order;
  const everyone = travellerIds.every((id) => value.includes(id));
  if (everyone && !canSplit(order)) return null;
  return (
    <Column gap="sm">
      <Row justify="between">
        <Text variant="label">{t('who')}</Text>
        <Button
          variant="link"
          label={t(everyone ? 'nobody' : 'everyone')}
          onPress={() => onChange(everyone ? [] : travellerIds)}
        />
      </Row>
      <CardList role="group" aria-label={t('who')}>
        {travellers.map(({ id, name }) => (
          <CheckboxRow
            key={id}
            label={name}
            value={value.includes(id)}
            trailing={value.length > 0 && !value.includes(id) && <Tag tone="good" label={t('stays')} />}
            onChange={(leaves) => onChange(leaves ? [...value, id] : value.filter((other) => other !== id))}
          />
        ))}
      </CardList>
    </Column>
  );
}
