import { sizes } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NotificationBell } from '@/components/account/notifications/NotificationBell';
import { useConsoleSwitch } from '@/components/account/use-console-switch';
import {
  Button,
  type HeaderProps,
  IconButton,
  type IconName,
  MenuSheet,
  Page,
  type PageProps,
  Row,
  SideMenu,
  Text,
  useWide,
} from '@/components/ui';
import { useGoToTab } from '@/hooks/use-open-tab';
import { useUser } from '@/hooks/use-session';
import { landingOf } from '@/lib/consoles';
import { useConsoleMenu } from './use-console-menu';

export interface ConsoleHeadingProps {
  title: string;
  /** An icon in a phone's header, and a button beside the title on a desk. */
  action?: { label: string; icon: IconName; onPress: () => void };
}

export type ConsolePageProps = Omit<PageProps, 'title' | 'titleMenu' | 'sidebar' | 'left' | 'actions'> &
  Partial<ConsoleHeadingProps>;

/** Shows on a desk only. A phone has both in its header. */
export function ConsoleHeading({ title, action }: ConsoleHeadingProps): ReactElement | null {
  if (!useWide()) return null;
  return (
    <Row wrap justify="between" style={styles.heading}>
      <Text variant="title" level={2}>
        {title}
      </Text>
      {action && <Button small {...action} />}
    </Row>
  );
}

/**
 * A section of a console: a page with Back on a phone, and beside the menu on a desk. Without a `title`, it is the
 * console's home. It is one `Page` at every width, so that turning a tablet loses nothing that was typed.
 */
export function ConsolePage({ title, action, children, ...page }: ConsolePageProps): ReactElement {
  const { t } = useTranslation('consoles');
  const wide = useWide();
  const { name, items } = useConsoleMenu();
  const titleMenu = useConsoleSwitch('console');
  const goToTab = useGoToTab();
  const [menuOpen, setMenuOpen] = useState(false);

  const menuButton = wide ? (
    <IconButton icon="person-circle-outline" label={t('account')} onPress={() => goToTab('/dashboard')} />
  ) : (
    <IconButton icon="menu" label={t('menu')} onPress={() => setMenuOpen(true)} />
  );
  const header: HeaderProps =
    title && !wide
      ? { title, actions: action && <IconButton {...action} /> }
      : { title: name, titleMenu, left: <NotificationBell />, actions: menuButton };

  return (
    <Page
      width="wide"
      back={landingOf(useUser())}
      {...page}
      {...header}
      sidebar={<SideMenu label={name} items={items} />}
    >
      {title && page.scroll !== false ? <ConsoleHeading title={title} action={action} /> : null}
      {children}
      <MenuSheet side visible={menuOpen} title={name} items={items} onClose={() => setMenuOpen(false)} />
    </Page>
  );
}

// As tall with a button as without, so that the title stays put from section to section.
const styles = StyleSheet.create({ heading: { minHeight: sizes.pill } });
