import { type ReactElement, type ReactNode, useState } from 'react';
import { describeError } from '@/lib/describe-error';
import { whenOnline } from '@/lib/when-online';
import { toast } from '@/stores/toasts';
import { Button, type ButtonProps } from './Button';

export interface Asking {
  /** Spread it on a `ConfirmDialog` or a `ReasonDialog`. */
  dialog: { visible: boolean; busy: boolean; error: string | undefined; onClose: () => void };
  /** Follows the request: closes and says so when it works, and keeps the dialog with the reason when it fails. */
  follow: (request: Promise<unknown>) => void;
}

interface ActionButtonProps extends Omit<ButtonProps, 'onPress'> {
  done: string;
  children: (asking: Asking) => ReactNode;
}

/** A button that asks before it acts. */
export function ActionButton({ done, children, ...button }: ActionButtonProps): ReactElement {
  const [state, setState] = useState<{ visible: boolean; busy?: boolean; error?: string }>({ visible: false });
  const { visible, busy = false, error } = state;
  const onClose = (): void => setState({ visible: false });

  function follow(request: Promise<unknown>): void {
    setState({ visible: true, busy: true });
    request.then(
      () => {
        onClose();
        toast(done);
      },
      (failure: unknown) => setState({ visible: true, error: describeError(failure) }),
    );
  }

  return (
    <>
      <Button grow={!button.small} {...button} onPress={whenOnline(() => setState({ visible: true }))} />
      {children({ dialog: { visible, busy, error, onClose }, follow })}
    </>
  );
}
