import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { categoryArt } from '@/assets/art';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { Button, Card, Column, IconText, Loaded, Page, Picture, Row, SkeletonRows, Text } from '@/components/ui';
import { GroupCard } from './GroupCard';
import { CreateGroupSheet, JoinGroupSheet } from './GroupSheets';
import { LeaderInvitations } from './LeaderInvitations';
import { useGroups } from '@/hooks/umrah/use-groups';
import { whenOnline } from '@/lib/when-online';

const uses = [
  ['intro.meeting', 'flag'],
  ['intro.rollCall', 'hand-left'],
  ['intro.call', 'call'],
  ['privacy', 'lock-closed'],
] as const;

function Introduction(): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <Card padding="none" gap="none">
      <Picture source={categoryArt.transport} aspectRatio={2} radius="none" />
      <Column padding="lg">
        <Text variant="heading" level={2}>
          {t('intro.title')}
        </Text>
        {uses.map(([words, icon]) => (
          <IconText key={words} variant="small" tone="plain" icon={icon}>
            {t(words)}
          </IconText>
        ))}
      </Column>
    </Card>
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
      <LeaderInvitations />
      <Loaded query={groups} skeleton={<SkeletonRows count={2} />}>
        {({ items }) => (
          <>
            {items.map((group) => (
              <GroupCard key={group.id} group={group} />
            ))}
            <Introduction />
          </>
        )}
      </Loaded>
      {sheet === 'create' && <CreateGroupSheet onClose={close} />}
      {sheet === 'join' && <JoinGroupSheet code={code} onClose={close} />}
    </Page>
  );
}

export function GroupsScreen(): ReactElement {
  return (
    <RequireAccount>
      <Groups />
    </RequireAccount>
  );
}
