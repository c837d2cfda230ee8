import type { ReactElement, ReactNode } from 'react';
import { ActionButton } from './ActionButton';
import type { ButtonProps } from './Button';
import { ConfirmDialog, ReasonDialog } from './Dialogs';

interface Decision extends Pick<ButtonProps, 'small' | 'variant' | 'icon' | 'grow'> {
  action: string;
  title: string;
  body?: string;
  done: string;
}

interface ConfirmButtonProps extends Decision {
  /** The dialog's button, where it does not repeat `action`. */
  confirm?: string;
  danger?: boolean;
  onConfirm: () => Promise<unknown>;
}

/** A button that asks yes or no. Its words can be spread from one object of the locales. */
export function ConfirmButton({
  action,
  title,
  body,
  confirm = action,
  danger,
  onConfirm,
  ...button
}: ConfirmButtonProps): ReactElement {
  return (
    <ActionButton {...button} label={action}>
      {({ dialog, follow }) => (
        <ConfirmDialog
          {...dialog}
          {...{ title, body, danger }}
          confirmLabel={confirm}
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
  label,
  reasons,
  onConfirm,
  children,
  ...button
}: ReasonButtonProps): ReactElement {
  return (
    <ActionButton variant="dangerOutline" {...button} label={action}>
      {({ dialog, follow }) => (
        <ReasonDialog
          {...dialog}
          {...{ title, body, label }}
          danger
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
