import type { SharedDocument } from '@sesafar/contract';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';

export function titleOfCopy({ type, label, travellerName }: SharedDocument): string {
  return dotted(label || i18n.t(`documents.${type}`, { ns: 'catalog' }), travellerName);
}
