import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { Input } from '@sesafar/contract';
import { Button, CardList, Column, ListRow, Notice, TextField } from '@/components/ui';
import { useBackend } from '@/contexts/backend';
import { useRequestCode } from '@/hooks/use-session';
import { describeError } from '@/lib/describe-error';
import { devToolsUrl } from './addresses';

const INBOX_POLL_MS = 1500;

type Proof = Input<'verifyCode'>;

async function askDevTools<Answer>(path: string): Promise<Answer> {
  const response = await fetch(devToolsUrl + path);
  if (!response.ok) throw new Error(`The dev tools answered ${response.status}`);
  return (await response.json()) as Answer;
}

async function readNewestCode(sinceMs: number, to = ''): Promise<Proof | null> {
  const inbox = await askDevTools<{ to: string; code?: string; receivedAt: string }[]>(
    `/inbox?to=${encodeURIComponent(to)}`,
  );
  const newest = inbox.find(({ code, receivedAt }) => code && Date.parse(receivedAt) >= sinceMs);
  return newest?.code ? { target: newest.to, code: newest.code } : null;
}

function LoginList({ onChoose }: { onChoose: (email: string) => void }): ReactElement | null {
  const { data: logins, isError } = useQuery({
    queryKey: ['dev-tools', 'logins'],
    queryFn: () => askDevTools<{ role: string; email: string; about?: string }[]>('/logins'),
  });
  if (isError) return <Notice tone="wrong" body={`The dev tools do not answer at ${devToolsUrl}.`} />;
  if (!logins) return null;
  return (
    <CardList>
      {logins.map(({ role, email, about }) => (
        <ListRow key={email} title={email} subtitle={about ?? role} onPress={() => onChoose(email)} />
      ))}
    </CardList>
  );
}

/** The inbox answers only the machine that runs it, so on a phone the code is typed. */
function TypedCode({ target, onSubmit }: { target: string; onSubmit: (proof: Proof) => void }): ReactElement {
  const [code, setCode] = useState('');
  return (
    <>
      <TextField
        label={`Code for ${target}`}
        hint="It is in the terminal that runs Sesafar."
        inputMode="numeric"
        value={code}
        onChange={setCode}
      />
      <Button label="Sign in" onPress={() => onSubmit({ target, code })} />
    </>
  );
}

/** Signs in through the real routes: as a test login at one tap, or with the code that the form above has just asked for. */
export function TestLogins(): ReactElement {
  const { api, auth } = useBackend();
  const [shownAtMs] = useState(Date.now);
  const [open, setOpen] = useState(false);
  const request = useRequestCode();
  const signIn = useMutation({ mutationFn: async (proof: Proof) => auth.signIn(await api.verifyCode(proof)) });
  const { data: newest, isError: inboxIsShut } = useQuery({
    queryKey: ['dev-tools', 'inbox', shownAtMs],
    queryFn: () => readNewestCode(shownAtMs),
    refetchInterval: ({ state }) => !state.error && INBOX_POLL_MS,
    gcTime: 0,
  });
  const error = request.error ?? signIn.error;

  async function signInAs(email: string): Promise<void> {
    setOpen(false);
    await request.mutateAsync({ email });
    const proof = await readNewestCode(0, email);
    if (proof) signIn.mutate(proof);
  }

  return (
    <Column gap="sm">
      {newest && !request.data && (
        <Notice
          icon="construct"
          title="Dev inbox"
          body={`Latest code: ${newest.code}`}
          action={{ label: 'Use it', variant: 'outline', onPress: () => signIn.mutate(newest) }}
        />
      )}
      {inboxIsShut && request.data && <TypedCode target={request.data.target} onSubmit={signIn.mutate} />}
      {error && <Notice tone="wrong" body={describeError(error)} />}
      <Button
        variant="plain"
        icon={open ? 'chevron-down' : 'construct-outline'}
        label="Test logins"
        busy={request.isPending || signIn.isPending}
        onPress={() => setOpen(!open)}
      />
      {open && <LoginList onChoose={(email) => void signInAs(email).catch(() => undefined)} />}
    </Column>
  );
}
