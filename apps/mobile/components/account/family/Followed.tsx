import type { FamilyLink } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, CardList, ListRow, Row, Section } from '@/components/ui';
import { EndLinkButton } from './EndLinkButton';

export function Followed({ links }: { links: FamilyLink[] }): ReactElement | null {
  const { t } = useTranslation('family');
  if (links.length === 0) return null;
  return (
    <Section title={t('followed.title')}>
      {links.map((link) => {
        const name = link.pilgrimName;
        return (
          <CardList key={link.id} role="group" aria-label={name}>
            <ListRow
              leading={<Avatar name={name} />}
              title={name}
              subtitle={t(link.canBook ? 'followed.canBook' : 'followed.readOnly')}
            />
            <Row wrap gap="md" justify="between" paddingY="md">
              <Row wrap shrink>
                <Button
                  small
                  variant="outline"
                  label={t('followed.schedule')}
                  onPress={() => router.push(`/schedule?pilgrim=${link.pilgrimId}`)}
                />
                <Button
                  small
                  variant="outline"
                  label={t('followed.orders')}
                  onPress={() => router.dismissTo('/orders')}
                />
              </Row>
              <EndLinkButton
                link={link}
                label={t('end.action')}
                title={t('end.title', { name })}
                body={t('followed.endBody', { name })}
                done={t('end.done')}
              />
            </Row>
          </CardList>
        );
      })}
    </Section>
  );
}
