import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { documentStates } from '@sesafar/rules';
import { ViewChips } from '@/components/console/ViewChips';
import { Applications } from '@/components/console/admin/partners/Companies';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { SearchField, Segments } from '@/components/ui';
import { useQueues } from '@/hooks/console/admin/use-admin';
import { withCount } from '@/lib/console/admin/admin-words';
import { DocumentQueue } from './DocumentQueue';

const parts = ['documents', 'applications'] as const;

export function Verification(): ReactElement {
  const { t } = useTranslation(['verification', 'admin']);
  const queues = useQueues().data;
  const [part = 'documents', setPart] = useLinkedChoice('part', parts);
  const [state = 'uploaded', setState] = useLinkedChoice('show', documentStates);
  const [q, search] = useSearch();
  const title = t('admin:sections.verification');
  const tabs = (
    <Segments
      label={title}
      options={parts.map((value) => ({ value, label: withCount(t(`parts.${value}`), queues?.[value]) }))}
      value={part}
      onChange={setPart}
    />
  );
  if (part === 'applications') return <Applications title={title} tabs={tabs} />;
  const filters = (
    <>
      {tabs}
      <SearchField label={t('search')} {...search} />
      <ViewChips views={documentStates} labelOf={(name) => t(`states.${name}`)} value={state} onChange={setState} />
    </>
  );
  return <DocumentQueue title={title} filters={filters} state={state} q={q} />;
}
