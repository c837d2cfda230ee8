import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkedChoice } from '@/components/console/use-filters';
import { Segments } from '@/components/ui';
import { useQueues } from '@/hooks/console/admin/use-admin';
import { withCount } from '@/lib/console/admin/admin-words';
import { Companies } from './Companies';
import { Offerings } from './Offerings';
import { Reviews } from './Reviews';

const parts = ['companies', 'offerings', 'reviews'] as const;
const screens = { companies: Companies, offerings: Offerings, reviews: Reviews };

export function Partners(): ReactElement {
  const { t } = useTranslation(['moderation', 'admin']);
  const flagged = useQueues().data?.flagged;
  const [part = 'companies', setPart] = useLinkedChoice('part', parts, ['show', 'partner']);
  const title = t('admin:sections.partners');
  const options = parts.map((value) => ({
    value,
    label: withCount(t(`parts.${value}`), value === 'offerings' && flagged),
  }));
  const Screen = screens[part];
  return <Screen title={title} tabs={<Segments label={title} options={options} value={part} onChange={setPart} />} />;
}
