import type { ReactElement, ReactNode } from 'react';
import { ActionButton } from '@/components/orders/ActionButton';
import { type ButtonProps, ConfirmDialog, ReasonDialog } from '@/components/ui';

interface Decision extends Pick<ButtonProps, 'small' | 'variant'> {
  action: string;
  title: string;
  body: string;
  done: string;
}

export function ConfirmButton({
  action,
  title,
  body,
  done,
  small,
  variant,
  onConfirm,
}: Decision & { onConfirm: () => Promise<unknown> }): ReactElement {
  return (
    <ActionButton label={action} done={done} small={small} variant={variant}>
      {({ dialog, follow }) => (
        <ConfirmDialog
          {...dialog}
          title={title}
          body={body}
          confirmLabel={action}
          onConfirm={() => follow(onConfirm())}
        />
      )}
    </ActionButton>
  );
}

interface ReasonButtonProps extends Decision {
  /** Of the reason's field. */
  label: string;
  reasons?: readonly string[];
  onConfirm: (note: string) => Promise<unknown>;
  children?: ReactNode;
}

/** For a decision that goes against someone, and so needs its reason. */
export function ReasonButton({
  action,
  title,
  body,
  done,
  small,
  label,
  reasons,
  onConfirm,
  children,
}: ReasonButtonProps): ReactElement {
  return (
    <ActionButton label={action} done={done} small={small} variant="dangerOutline">
      {({ dialog, follow }) => (
        <ReasonDialog
          {...dialog}
          danger
          title={title}
          body={body}
          label={label}
          suggestions={reasons}
          confirmLabel={action}
          onConfirm={(note) => follow(onConfirm(note))}
        >
          {children}
        </ReasonDialog>
      )}
    </ActionButton>
  );
}
