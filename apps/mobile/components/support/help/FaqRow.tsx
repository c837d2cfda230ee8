import type { FaqEntry } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { Icon, ListRow, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';

export function FaqRow({ entry, startsOpen = false }: { entry: FaqEntry; startsOpen?: boolean }): ReactElement {
  const [open = startsOpen, setOpen] = useState<boolean>();
  const language = useLanguage();
  return (
    <ListRow
      title={entry.question[language]}
      aria-expanded={open}
      chevron={false}
      trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size="sm" />}
      onPress={() => setOpen(!open)}
    >
      {open && <Text selectable>{entry.answer[language]}</Text>}
    </ListRow>
  );
}
