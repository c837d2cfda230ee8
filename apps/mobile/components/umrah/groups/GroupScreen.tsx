import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { EmptyState, Loaded, Page, TwoPanes, useWide } from '@/components/ui';
import { GroupHeading, JoinCodeCard } from './GroupHeading';
import { LeaveButton } from './LeaveButton';
import { MeetingPoint } from './MeetingPoint';
import { Members } from './Members';
import { RollCall } from './RollCall';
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
  const people = group && <Members group={group} leads={leads} />;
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
                  {counting && people}
                  <MeetingPoint group={group} leads={leads} />
                  {group.joinCode ? <JoinCodeCard group={group} /> : null}
                </>
              }
            >
              {!counting && people}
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

export function GroupScreen(): ReactElement {
  return (
    <RequireAccount>
      <Group />
    </RequireAccount>
  );
}
