import { toast } from '@/components/ui';
import { describeError } from './describe-error';

export function toastError(error: unknown): void {
  toast(describeError(error), { tone: 'wrong' });
}
