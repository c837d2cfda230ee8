import { builtInEmergencyNumbers } from '@sesafar/companion';
import type { EmergencyNumber } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListRow, Loaded, Notice, Tag } from '@/components/ui';
import { useContentChange } from '@/hooks/use-content';
import { useLanguage } from '@/hooks/use-language';
import { useEmergencyNumbers } from '@/hooks/use-travel-facts';
import { toastError } from '@/lib/toast-error';
import { ContentPage } from './ContentPage';
import { EmergencyNumberSheet } from './EmergencyNumberSheet';

function NoUrgentNumber({ replaced }: { replaced: boolean }): ReactElement {
  const { t } = useTranslation('content', { keyPrefix: 'numbers' });
  const add = useContentChange('addEmergencyNumber');
  async function addBuiltIn(): Promise<void> {
    for (const number of builtInEmergencyNumbers) await add.mutateAsync(number);
  }
  const action = { label: t('addBuiltIn'), busy: add.isPending, onPress: () => void addBuiltIn().catch(toastError) };
  return <Notice tone={replaced ? 'wrong' : 'neutral'} body={t(replaced ? 'noUrgent' : 'builtIn')} action={action} />;
}

export function AllEmergencyNumbers(): ReactElement {
  const { t } = useTranslation(['content', 'emergency']);
  const language = useLanguage();
  const numbers = useEmergencyNumbers();
  const [editing, setEditing] = useState<{ entry?: EmergencyNumber }>();
  return (
    <ContentPage
      title={t('emergency:numbers')}
      query={numbers}
      action={{ label: t('numbers.add'), icon: 'add', onPress: () => setEditing({}) }}
    >
      <Loaded query={numbers}>
        {({ items }) => (
          <>
            {!items.some(({ urgent }) => urgent) && <NoUrgentNumber replaced={items.length > 0} />}
            {items.length > 0 && (
              <CardList>
                {items.map((entry) => (
                  <ListRow
                    key={entry.id}
                    icon="call"
                    title={formatPhone(entry.number)}
                    subtitle={entry.name[language]}
                    trailing={entry.urgent && <Tag tone="wrong" label={t('numbers.urgent')} />}
                    onPress={() => setEditing({ entry })}
                  />
                ))}
              </CardList>
            )}
          </>
        )}
      </Loaded>
      {editing && <EmergencyNumberSheet {...editing} onClose={() => setEditing(undefined)} />}
    </ContentPage>
  );
}
