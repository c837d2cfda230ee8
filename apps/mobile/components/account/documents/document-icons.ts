import type { DocumentType } from '@sesafar/rules';
import type { IconName } from '@/components/ui';

export const documentIcons: Record<DocumentType, IconName> = {
  passport: 'passport',
  photo: 'person-circle',
  vaccination: 'medkit',
  visa: 'document-text',
  other: 'documents',
};
