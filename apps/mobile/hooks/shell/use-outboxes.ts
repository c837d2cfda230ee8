import { useEffect } from 'react';
import { useBackend } from '@/contexts/backend';
import { usePrivateFolder } from '@/hooks/account/use-private-files';
import { keepSending } from '@/lib/support/keep-sending';
import { keepSendingRolls } from '@/lib/umrah/roll-sheets';

/** Sends the messages and the roll calls that wait on the device. */
export function useOutboxes(): void {
  const [backend, folder] = [useBackend(), usePrivateFolder()];
  useEffect(() => keepSending(backend, folder), [backend, folder]);
  useEffect(() => keepSendingRolls(backend), [backend]);
}
