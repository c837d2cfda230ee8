import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Swipeable } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useOnScreen } from '@/hooks/use-on-screen';

const keySteps: Record<string, -1 | 1 | undefined> = { arrowleft: 1, arrowright: -1 };

/** Turns as a mushaf does: the next page lies at the left, and is pulled in by a swipe to the right. */
export function PageTurner({
  onTurn,
  children,
}: {
  onTurn: (step: -1 | 1) => void;
  children: ReactNode;
}): ReactElement {
  const { watchKeys } = useServices();
  const onScreen = useOnScreen();
  const pressKey = useEffectEvent((key: string) => keySteps[key] && onTurn(keySteps[key]));
  useEffect(() => (onScreen ? watchKeys?.((key) => pressKey(key)) : undefined), [watchKeys, onScreen]);
  return <Swipeable onSwipe={onTurn}>{children}</Swipeable>;
}
