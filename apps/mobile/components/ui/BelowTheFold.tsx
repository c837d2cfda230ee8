import { type ReactNode, useEffect, useState } from 'react';

/** Draws its children just after the rest of the screen, so that the screen opens sooner. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    // The first frame is the one that draws the rest.
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => setDue(true))));
    return () => cancelAnimationFrame(frame);
  }, []);
  return due && children;
}
