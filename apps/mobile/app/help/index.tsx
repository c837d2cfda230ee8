import { widths } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountPage } from '@/components/account/AccountPage';
import { AskTheTeam } from '@/components/support/help/AskTheTeam';
import { FaqResults } from '@/components/support/help/FaqResults';
import { FaqTopics } from '@/components/support/help/FaqTopics';
import { LatestConversations } from '@/components/support/help/OwnConversations';
import { Column, Loaded, SearchField, useWide } from '@/components/ui';
import { useFaq } from '@/hooks/support/use-faq';
import { useUser } from '@/hooks/use-session';

export default function HelpScreen(): ReactElement {
  const { t } = useTranslation('help');
  const [typed, setTyped] = useState('');
  const faq = useFaq();
  const user = useUser();
  const wide = useWide();
  const question = typed.trim();

  const answers = (
    <Column key="answers" grow={wide}>
      <Loaded query={faq}>
        {({ items }) => (question ? <FaqResults entries={items} typed={question} /> : <FaqTopics entries={items} />)}
      </Loaded>
    </Column>
  );
  const team = (
    <Column key="team" gap="xl" style={wide && styles.aside}>
      <AskTheTeam question={question} />
      {user && <LatestConversations />}
    </Column>
  );

  return (
    <AccountPage
      title={t('title')}
      width="wide"
      query={faq}
      band={<SearchField label={t('search')} maxLength={120} value={typed} onChange={setTyped} />}
    >
      <Column gap="xl" style={wide && styles.sideBySide}>
        {wide || question ? [answers, team] : [team, answers]}
      </Column>
    </AccountPage>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' }, aside: { width: widths.listPane } });
