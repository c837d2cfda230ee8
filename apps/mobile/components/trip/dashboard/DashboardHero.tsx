import type { ReactElement, ReactNode } from 'react';
import { Column, ContentWidth, Divider, Row, useWide } from '@/components/ui';

/** The white top of the Dashboard. On a desk, `aside` stands beside the rest. */
export function DashboardHero({ children, aside }: { children: ReactNode; aside?: ReactNode }): ReactElement {
  const wide = useWide();
  const Frame = wide ? Row : Column;
  return (
    <Column ground="white" gap="none">
      <ContentWidth paddingX="lg" paddingY={wide ? 'xl' : 'lg'}>
        <Frame gap={wide ? 'xl' : 'md'}>
          <Column grow={wide}>{children}</Column>
          {aside ? <Column grow={wide}>{aside}</Column> : null}
        </Frame>
      </ContentWidth>
      <Divider strong />
    </Column>
  );
}
