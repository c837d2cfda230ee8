import { router, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/shell/TabPage';
import {
  Button,
  IconButton,
  type IconName,
  type MenuItem,
  MenuSheet,
  Page,
  type PageProps,
  Row,
  SideMenu,
  Text,
  useWide,
} from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { consoleOf, landingOf } from '@/lib/consoles';
import { useConsoleSwitch, useGoToTab } from './use-console-switch';

/** A line of a console's menu. The first is its home. */
export interface ConsoleSection extends Pick<MenuItem, 'label' | 'icon' | 'count' | 'group'> {
  href: string;
}

type FrameProps = Omit<PageProps, 'title' | 'titleMenu' | 'sidebar' | 'left' | 'actions'> & {
  sections: readonly ConsoleSection[];
};

export interface ConsoleHeadingProps {
  title: string;
  /** An icon in a phone's header, and a button beside the title on a desk. */
  action?: { label: string; icon: IconName; onPress: () => void };
}

export type ConsolePageProps = FrameProps & ConsoleHeadingProps;

function useMenu(sections: readonly ConsoleSection[]): MenuItem[] {
  const pathname = usePathname();
  const goToTab = useGoToTab();
  const [home] = sections;
  const here = sections.findLast(({ href }) => `${pathname}/`.startsWith(`${href}/`));

  // Sections take each other's place, so that a day's work does not pile up as open screens.
  function open(section: ConsoleSection): void {
    if (section.href === pathname) return;
    if (section === home) goToTab(section.href);
    else if (here === home) router.push(section.href);
    else router.dismissTo(section.href);
  }

  return sections.map((section) => ({ ...section, current: section === here, onPress: () => open(section) }));
}

/** The console's own header and menu. Its home, a screen of the tabs, uses it directly. */
export function ConsoleFrame({ sections, children, ...page }: FrameProps): ReactElement {
  const { t } = useTranslation('consoles');
  const wide = useWide();
  const items = useMenu(sections);
  const goToTab = useGoToTab();
  const [menuOpen, setMenuOpen] = useState(false);
  const title = t(consoleOf(useUser()) ?? 'partner');
  return (
    <TabPage
      {...page}
      title={title}
      titleMenu={useConsoleSwitch('console')}
      sidebar={<SideMenu label={title} items={items} />}
      actions={
        wide ? (
          <IconButton icon="person-circle-outline" label={t('account')} onPress={() => goToTab('/dashboard')} />
        ) : (
          <IconButton icon="menu" label={t('menu')} onPress={() => setMenuOpen(true)} />
        )
      }
    >
      {children}
      <MenuSheet side visible={menuOpen} title={title} items={items} onClose={() => setMenuOpen(false)} />
    </TabPage>
  );
}

export function ConsoleHeading({ title, action }: ConsoleHeadingProps): ReactElement {
  return (
    <Row wrap justify="between">
      <Text variant="title" level={2}>
        {title}
      </Text>
      {action && <Button small {...action} />}
    </Row>
  );
}

/** A section of a console: a page with Back on a phone, and beside the menu on a desk. */
export function ConsolePage({ title, action, sections, children, ...page }: ConsolePageProps): ReactElement {
  const home = landingOf(useUser());
  if (!useWide()) {
    return (
      <Page back={home} {...page} title={title} actions={action && <IconButton {...action} />}>
        {children}
      </Page>
    );
  }
  return (
    <ConsoleFrame {...page} sections={sections}>
      {page.scroll !== false && <ConsoleHeading title={title} action={action} />}
      {children}
    </ConsoleFrame>
  );
}
