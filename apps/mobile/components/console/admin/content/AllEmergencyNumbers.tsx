import type { EmergencyNumber } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListRow, Loaded, Notice, Tag } from '@/components/ui';
import { useEmergencyNumbers } from '@/hooks/umrah/use-travel-facts';
import { useLanguage } from '@/hooks/use-language';
import { ContentPage } from './ContentPage';
import { EmergencyNumberSheet } from './EmergencyNumberSheet';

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
            <Notice body={t('numbers.builtIn')} />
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
