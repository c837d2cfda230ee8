import type { FamilyLink } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { ActionButton, ConfirmDialog, type ButtonProps } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';

interface EndLinkButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  link: FamilyLink;
  title: string;
  body: string;
  done: string;
}

/** Declining, withdrawing and ending are one step, in different words. */
export function EndLinkButton({
  link: { id },
  label,
  variant = 'link',
  title,
  body,
  done,
}: EndLinkButtonProps): ReactElement {
  const revoke = useApiMutation('revokeFamilyLink');
  return (
    <ActionButton small={variant === 'link'} variant={variant} label={label} done={done}>
      {({ dialog, follow }) => (
        <ConfirmDialog
          {...dialog}
          danger
          title={title}
          body={body}
          confirmLabel={label}
          onConfirm={() => follow(revoke.mutateAsync({ id }))}
        />
      )}
    </ActionButton>
  );
}
