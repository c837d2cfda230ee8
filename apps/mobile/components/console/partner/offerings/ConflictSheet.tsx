import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, RadioGroup, Sheet, Text } from '@/components/ui';
import type { Conflict } from '@/hooks/console/partner/use-offering-editor';
import type { Part } from '@/lib/console/partner/offering-edits';
import { describePart, namePart } from './part-words';

interface ConflictSheetProps {
  conflict: Conflict;
  onSettle: (takeTheirs?: Part[]) => void;
}

/** Lets the partner choose, for each part that was also changed elsewhere, which version stays. */
export function ConflictSheet({ conflict: { parts, ...versions }, onSettle }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'conflict' });
  const [theirs, setTheirs] = useState<Part[]>([]);
  return (
    <Sheet
      visible
      title={t('title')}
      footer={<Button label={t('action')} onPress={() => onSettle(theirs)} />}
      onClose={() => onSettle()}
    >
      <Text tone="muted">{t('body')}</Text>
      {parts.map((part) => (
        <Field key={part} label={namePart(part)}>
          <RadioGroup
            label={namePart(part)}
            options={(['mine', 'theirs'] as const).map((side) => ({
              value: side,
              label: t(side),
              hint: describePart(part, versions[side]),
            }))}
            value={theirs.includes(part) ? 'theirs' : 'mine'}
            onChange={(side) =>
              setTheirs(side === 'theirs' ? [...theirs, part] : theirs.filter((other) => other !== part))
            }
          />
        </Field>
      ))}
    </Sheet>
  );
}
