import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { EmptyState, Loaded, Page, TwoPanes, useWide } from '@/components/ui';
import { GroupHeading, JoinCodeCard } from '@/components/umrah/groups/GroupHeading';
import { LeaveButton } from '@/components/umrah/groups/LeaveButton';
import { MeetingPoint } from '@/components/umrah/groups/MeetingPoint';
import { Members } from '@/components/umrah/groups/Members';
import { RollCall } from '@/components/umrah/groups/RollCall';
import { useGroups } from '@/hooks/umrah/use-groups';
import { accountIdOf, useSession } from '@/stores/session';

function Group(): ReactElement {
  const { t } = useTranslation('groups');
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useSession(accountIdOf);
  const groups = useGroups();
  const group = groups.data?.items.find((each) => each.id === id);
  const leads = group?.ownerId === userId;
  // On a phone, a leader who is counting heads needs the names right under the tally.
  const counting = !useWide() && leads && Boolean(group?.rollCall);
  const arrangements = group && (
    <>
      <MeetingPoint group={group} leads={leads} />
      {group.joinCode ? <JoinCodeCard group={group} /> : null}
    </>
  );
  return (
    <Page title={t('short')} back="/groups" width="wide" query={groups}>
      <Loaded query={groups}>
        {() =>
          group ? (
            <TwoPanes
              lead={
                <>
                  <GroupHeading group={group} />
                  <RollCall group={group} leads={leads} />
                  {!counting && arrangements}
                </>
              }
            >
              <Members group={group} leads={leads} />
              {counting && arrangements}
              <LeaveButton group={group} memberId={userId} />
            </TwoPanes>
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('gone.title')}
              body={t('gone.body')}
              action={{ label: t('gone.action'), onPress: () => router.dismissTo('/groups') }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

export default function GroupScreen(): ReactElement {
  return (
    <RequireAccount>
      <Group />
    </RequireAccount>
  );
}
