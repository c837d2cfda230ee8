import type { AyahRef } from '@sesafar/companion';
import { SECOND_MS } from '@sesafar/rules';
import { type ReactElement, useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useServices } from '@/contexts/services';
import { useRecitationFolder } from '@/hooks/umrah/use-recitation';
import { playOn } from '@/lib/umrah/playing';
import { recitationFile, recitationUrl } from '@/lib/umrah/saved-recitation';
import { usePlaying } from '@/stores/recitation';

const STALLED_AFTER_MS = 20 * SECOND_MS;

const fail = (): void => usePlaying.setState({ status: 'failed' });
const pause = (): void => usePlaying.setState({ status: 'paused' });

/** Sounds an ayah, from the device if it is saved there. */
export function Reciter({
  ayah,
  turn,
  paused,
}: {
  ayah: AyahRef;
  turn: number;
  paused: boolean;
}): ReactElement | undefined {
  const { Sound } = useServices();
  const folder = useRecitationFolder();
  const [source, setSource] = useState<{ uri: string; turn: number }>();
  const failUnlessHeard = useDebouncedCallback(() => paused || fail(), STALLED_AFTER_MS);

  useEffect(() => {
    let isCurrent = true;
    void folder
      .find(recitationFile(ayah))
      .catch(() => null)
      .then((saved) => isCurrent && setSource({ uri: saved ?? recitationUrl(ayah), turn }));
    return () => void (isCurrent = false);
  }, [folder, ayah, turn]);
  useEffect(() => {
    if (!paused) failUnlessHeard();
    return () => failUnlessHeard.cancel();
  }, [failUnlessHeard, paused, turn]);

  return (
    source && (
      <Sound
        {...source}
        paused={paused}
        onProgress={failUnlessHeard}
        onEnded={playOn}
        onFailed={fail}
        onInterrupted={pause}
      />
    )
  );
}
