import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, CardList, Column, ListRow, Notice } from '@/components/ui';
import type { WelcomeFooterProps } from '@/platform/types/welcome-footer';
import { devToolsUrl } from './addresses';

const INBOX_POLL_MS = 1500;

async function askDevTools<Answer>(path: string): Promise<Answer> {
  const response = await fetch(devToolsUrl + path);
  if (!response.ok) throw new Error(`The dev tools answered ${response.status}`);
  return (await response.json()) as Answer;
}

function LatestCode({ target, fill }: Required<WelcomeFooterProps>): ReactElement | null {
  const { data: messages, isError } = useQuery({
    queryKey: ['dev-tools', 'inbox', target],
    queryFn: () => askDevTools<{ text: string }[]>(`/inbox?to=${encodeURIComponent(target)}`),
    refetchInterval: ({ state }) => !state.error && INBOX_POLL_MS,
    gcTime: 0,
  });
  const code = messages?.map(({ text }) => /\b\d{6}\b/.exec(text)?.[0]).find(Boolean);
  if (isError)
    return <Notice icon="construct" title="Dev inbox" body="The code is in the terminal that runs Sesafar." />;
  if (!code) return null;
  return (
    <Notice
      icon="construct"
      title="Dev inbox"
      body={`Latest code: ${code}`}
      action={{ label: 'Use it', variant: 'outline', onPress: () => fill(code) }}
    />
  );
}

function LoginList({ fill }: WelcomeFooterProps): ReactElement | null {
  const { data: logins, isError } = useQuery({
    queryKey: ['dev-tools', 'logins'],
    queryFn: () => askDevTools<{ role: string; email: string; about?: string }[]>('/logins'),
  });
  if (isError) return <Notice tone="wrong" body={`The dev tools do not answer at ${devToolsUrl}.`} />;
  if (!logins) return null;
  return (
    <CardList>
      {logins.map(({ role, email, about }) => (
        <ListRow key={email} title={email} subtitle={about ?? role} onPress={() => fill(email)} />
      ))}
    </CardList>
  );
}

/** Types a test login, and then the code from the dev inbox, into the real sign-in form. */
export function TestLogins({ target, fill }: WelcomeFooterProps): ReactElement {
  const [open, setOpen] = useState(false);
  if (target) return <LatestCode target={target} fill={fill} />;
  return (
    <Column gap="none">
      <Button
        variant="plain"
        icon={open ? 'chevron-up' : 'construct-outline'}
        label="Test logins"
        onPress={() => setOpen(!open)}
      />
      {open && <LoginList fill={fill} />}
    </Column>
  );
}
