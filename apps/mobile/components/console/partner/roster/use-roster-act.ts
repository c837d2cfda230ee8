import type { Input, Output, RouteName } from '@sesafar/contract';
import { toast } from '@/components/ui';
import { type ApiMutation, useApiMutation } from '@/hooks/use-api';
import { toastError } from '@/lib/toast-error';

/** An act of one tap, which has no form to show its outcome in. */
export function useRosterAct<Name extends RouteName>(
  name: Name,
  done: (answer: Output<Name>, input: Input<Name>) => string,
): ApiMutation<Name> {
  return useApiMutation(name, {
    onSuccess: (answer, input) => toast(done(answer, input)),
    onError: (error) => toastError(error),
  });
}
