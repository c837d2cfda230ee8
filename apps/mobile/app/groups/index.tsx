import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { categoryArt } from '@/assets/art';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { GroupCard } from '@/components/groups/GroupCard';
import { CreateGroupSheet, JoinGroupSheet } from '@/components/groups/GroupSheets';
import { Banner, Button, IconText, Loaded, Page, Picture, Row, SkeletonRows } from '@/components/ui';
import { useGroups } from '@/hooks/use-groups';
import { whenOnline } from '@/lib/when-online';

function Introduction(): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <>
      <Picture source={categoryArt.transport} aspectRatio={2} radius="banner" />
      <Banner title={t('intro.title')}>
        <IconText variant="small" tone="plain" icon="flag">
          {t('intro.meeting')}
        </IconText>
        <IconText variant="small" tone="plain" icon="hand-left">
          {t('intro.rollCall')}
        </IconText>
        <IconText variant="small" tone="plain" icon="call">
          {t('intro.call')}
        </IconText>
        <IconText variant="small" tone="plain" icon="lock-closed">
          {t('privacy')}
        </IconText>
      </Banner>
    </>
  );
}

function Groups(): ReactElement {
  const { t } = useTranslation('groups');
  const { code } = useLocalSearchParams<{ code?: string }>();
  const groups = useGroups();
  const [sheet, setSheet] = useState<'join' | 'create' | undefined>(code ? 'join' : undefined);
  const close = (): void => setSheet(undefined);
  const footer = (
    <Row wrap gap="md">
      <Button grow variant="outline" label={t('create')} onPress={whenOnline(() => setSheet('create'))} />
      <Button grow label={t('join')} onPress={whenOnline(() => setSheet('join'))} />
    </Row>
  );
  return (
    <Page title={t('title')} back="/umrah/tools" query={groups} footer={footer}>
      <Loaded query={groups} skeleton={<SkeletonRows count={2} />}>
        {({ items }) =>
          items.length > 0 ? items.map((group) => <GroupCard key={group.id} group={group} />) : <Introduction />
        }
      </Loaded>
      {sheet === 'create' && <CreateGroupSheet onClose={close} />}
      {sheet === 'join' && <JoinGroupSheet code={code} onClose={close} />}
    </Page>
  );
}

export default function GroupsScreen(): ReactElement {
  return (
    <RequireAccount>
      <Groups />
    </RequireAccount>
  );
}
