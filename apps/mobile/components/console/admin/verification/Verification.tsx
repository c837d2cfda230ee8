import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyList } from '@/components/console/admin/partners/Companies';
import { useLinkedChoice } from '@/components/console/use-filters';
import { Segments } from '@/components/ui';
import { useQueues } from '@/hooks/console/admin/use-admin';
import { withCount } from '@/lib/console/admin/admin-words';
import { DocumentQueue } from './DocumentQueue';

const parts = ['documents', 'applications'] as const;

export function Verification(): ReactElement {
  const { t } = useTranslation(['verification', 'admin']);
  const queues = useQueues().data;
  const [part = 'documents', setPart] = useLinkedChoice('part', parts);
  const title = t('admin:sections.verification');
  const tabs = (
    <Segments
      label={title}
      options={parts.map((value) => ({ value, label: withCount(t(`parts.${value}`), queues?.[value]) }))}
      value={part}
      onChange={setPart}
    />
  );
  return part === 'documents' ? (
    <DocumentQueue title={title} tabs={tabs} />
  ) : (
    <CompanyList title={title} filters={tabs} state="pending" />
  );
}
