import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

const AT_ONCE = 60;

/** Draws the start of a long list, and more of it when asked. */
export function FirstFew<Item>({
  of,
  children,
}: {
  of: readonly Item[];
  children: (shown: Item[]) => ReactNode;
}): ReactElement {
  const { t } = useTranslation('roster');
  const [count, setCount] = useState(AT_ONCE);
  return (
    <>
      {children(of.slice(0, count))}
      {of.length > count && (
        <Button
          variant="outline"
          label={t('showMore', { left: of.length - count })}
          onPress={() => setCount(count + AT_ONCE)}
        />
      )}
    </>
  );
}
