import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { GroupHeading, JoinCodeCard } from '@/components/groups/GroupHeading';
import { LeaveButton } from '@/components/groups/LeaveButton';
import { MeetingPoint } from '@/components/groups/MeetingPoint';
import { Members } from '@/components/groups/Members';
import { RollCall } from '@/components/groups/RollCall';
import { EmptyState, Loaded, Page, TwoPanes } from '@/components/ui';
import { useGroups } from '@/hooks/use-groups';
import { accountIdOf, useSession } from '@/stores/session';

function Group(): ReactElement {
  const { t } = useTranslation('groups');
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useSession(accountIdOf);
  const groups = useGroups();
  const group = groups.data?.items.find((each) => each.id === id);
  const leads = group?.ownerId === userId;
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
                  <MeetingPoint group={group} leads={leads} />
                  <JoinCodeCard group={group} />
                </>
              }
            >
              <Members group={group} />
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
