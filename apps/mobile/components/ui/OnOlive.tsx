import { createContext, useContext } from 'react';

/** Tells chips and icon buttons that they sit on the olive header, and must turn light. */
export const OnOlive = createContext(false);

export function useOnOlive(): boolean {
  return useContext(OnOlive);
}
