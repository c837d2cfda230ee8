import type { Output } from '@sesafar/contract';
import { SECOND_MS, targetKind } from '@sesafar/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { useRequestCode } from '@/hooks/use-session';
import { formatCountdown } from '@/lib/dates';
import { serverNow } from '@/lib/server-clock';
import { toastError } from '@/lib/toast-error';

type Sent = Output<'requestCode'>;

const nextAllowedAt = ({ resendAfterSeconds }: Sent): number => serverNow() + resendAfterSeconds * SECOND_MS;

export function ResendButton({ sent, onResent }: { sent: Sent; onResent: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const request = useRequestCode();
  const [allowedAt, setAllowedAt] = useState(() => nextAllowedAt(sent));
  const waitMs = allowedAt - useServerNow();

  function resend(): void {
    request.mutate(
      { [targetKind(sent.target)]: sent.target },
      {
        onSuccess(again) {
          setAllowedAt(nextAllowedAt(again));
          toast(t('code.resent'));
          onResent();
        },
        onError: toastError,
      },
    );
  }

  return waitMs > 0 ? (
    <Button variant="plain" disabled label={t('code.resendIn', { time: formatCountdown(waitMs) })} onPress={resend} />
  ) : (
    <Button variant="link" busy={request.isPending} label={t('code.resend')} onPress={resend} />
  );
}
