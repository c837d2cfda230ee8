import { toast } from '@/stores/toasts';
import { describeError } from './describe-error';

export function toastError(error: Error): void {
  toast(describeError(error), { tone: 'wrong' });
}
