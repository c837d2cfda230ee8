import { SECOND_MS } from '@sesafar/rules';
import { useEffect, useState } from 'react';

/**
 * False for a second after a screen opens and after `subject` changes, which outlasts a slow double tap. A button
 * that comes to lie under the finger is disabled until then.
 */
export function useSettled(subject: string | number | boolean): boolean {
  const [settledOn, setSettledOn] = useState<typeof subject>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(subject), SECOND_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return settledOn === subject;
}
