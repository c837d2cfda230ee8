import type { FamilyLink } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, CardList, IconDisc, ListRow, Row, Section, SwitchRow, Tag } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useShare } from '@/hooks/use-share';
import { formatTarget } from '@/lib/account/contact-words';
import { formatDay } from '@/lib/dates';
import { toastError } from '@/lib/toast-error';
import { whenOnline } from '@/lib/when-online';
import { EndLinkButton } from './EndLinkButton';
import { InviteSheet } from './InviteSheet';

function Follower({ link }: { link: FamilyLink }): ReactElement {
  const { t } = useTranslation('family');
  const share = useShare();
  const update = useApiMutation('updateFamilyLink');
  const target = formatTarget(link.target);
  const name = link.memberName || target;
  const invited = link.state === 'invited';

  function allowBooking(canBook: boolean): void {
    update.mutate({ id: link.id, canBook }, { onError: toastError });
  }

  return (
    <CardList role="group" aria-label={name}>
      {invited ? (
        <ListRow
          leading={<IconDisc icon="mail" />}
          title={name}
          subtitle={t('followers.until', { date: formatDay(link.expiresAt) })}
          trailing={<Tag label={t('followers.invited')} tone="waiting" />}
        />
      ) : (
        <ListRow leading={<Avatar name={name} />} title={name} subtitle={target} />
      )}
      <SwitchRow
        label={t('followers.canBook')}
        hint={t('followers.canBookHint')}
        value={link.canBook}
        disabled={update.isPending}
        onChange={allowBooking}
      />
      {invited ? (
        <Row wrap justify="between" paddingY="sm">
          <Button
            variant="plain"
            icon="share-social-outline"
            label={t('followers.share')}
            onPress={() => share(t('followers.shareText', { target }), '/family')}
          />
          <EndLinkButton
            link={link}
            label={t('followers.withdraw')}
            title={t('followers.withdrawTitle')}
            body={t('followers.withdrawBody', { name })}
            done={t('followers.withdrawn')}
          />
        </Row>
      ) : (
        <Row justify="end" paddingY="sm">
          <EndLinkButton
            link={link}
            label={t('end.action')}
            title={t('end.title', { name })}
            body={t('followers.endBody', { name })}
            done={t('end.done')}
          />
        </Row>
      )}
    </CardList>
  );
}

export function Followers({ links }: { links: FamilyLink[] }): ReactElement {
  const { t } = useTranslation('family');
  const [inviting, setInviting] = useState(false);
  const onPress = whenOnline(() => setInviting(true));
  return (
    <Section
      title={t('followers.title')}
      hint={t('followers.hint')}
      action={
        links.length > 0
          ? { icon: 'add', label: t('followers.invite'), accessibilityLabel: t('invite.title'), onPress }
          : undefined
      }
    >
      {links.map((link) => (
        <Follower key={link.id} link={link} />
      ))}
      {links.length === 0 && (
        <Button variant="outline" icon="mail-outline" label={t('invite.title')} onPress={onPress} />
      )}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Section>
  );
}
