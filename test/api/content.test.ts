import { describe, expect, test } from 'vitest';
import { HOUR_MS, later } from '@sesafar/rules';
import { readSettings } from '../../apps/server/src/settings';
import { outcomeOf, testStack, times } from './test-stack';

const { stack, given, guest } = await testStack();
const admin = await given.admin();

const text = { kind: 'experience', title: 'Ke Quba', body: 'Berjalan **pagi**.' } as const;
const inHours = (hours: number) => later(stack.clock.now(), hours * HOUR_MS).toISOString();
const inFeed = async (id: string) => (await guest.listArticles({ limit: 100 })).items.some((each) => each.id === id);

describe('articles', () => {
  test('a draft is for admins only, and a scheduled article appears when its time comes', async () => {
    const { id } = await admin.createArticle(text);
    expect((await admin.listAllArticles({ drafts: true, q: 'QUBA' })).items).toMatchObject([{ id }]);
    expect(await outcomeOf(guest.getArticle({ id }))).toBe('404 not_found');
    expect(await outcomeOf((await given.pilgrim()).saveArticle({ id }))).toBe('404 not_found');

    await admin.updateArticle({ id, publishedAt: inHours(1) });
    expect(await inFeed(id)).toBe(false);
    await stack.advanceClock(60);
    expect(await inFeed(id)).toBe(true);
    expect(await guest.getArticle({ id })).toMatchObject({ ...text, readingMinutes: 1 });
  });

  test.each([
    ['id', ['id 1', 'id 3', 'en 2', 'en 4']],
    ['en-GB', ['en 2', 'en 4', 'id 1', 'id 3']],
  ])('a reader of %s pages through their own language first', async (language, expected) => {
    const written = await Promise.all(
      ([undefined, 'en', 'id', 'en'] as const).map((own, at) =>
        admin.createArticle({
          ...text,
          kind: 'article',
          language: own,
          title: String(at + 1),
          publishedAt: inHours(-1 - at),
        }),
      ),
    );
    const read = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const response = await fetch(`${stack.apiUrl}/articles?kind=article&limit=1&cursor=${cursor}`, {
        headers: { 'Accept-Language': language },
      });
      const page = (await response.json()) as Awaited<ReturnType<typeof guest.listArticles>>;
      read.push(...page.items.map((article) => `${article.language} ${article.title}`));
      cursor = page.nextCursor;
    }
    await Promise.all(written.map(({ id }) => admin.deleteArticle({ id })));
    expect(read).toEqual(expected);
  });

  test('the feed pages through one kind, newest first, and loses none that share a moment', async () => {
    const moments = [inHours(-1), inHours(-2)];
    const written = await Promise.all(
      times(7, (n) => admin.createArticle({ ...text, kind: 'news', publishedAt: moments[n % 2] })),
    );
    const read = [];
    let cursor: string | undefined;
    do {
      const page = await guest.listArticles({ kind: 'news', limit: 3, cursor });
      read.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(read.map(({ id }) => id).sort()).toEqual(written.map(({ id }) => id).sort());
    expect(read.map(({ publishedAt }) => moments.indexOf(publishedAt!))).toEqual([0, 0, 0, 0, 1, 1, 1]);
  });

  test("a cover outlasts an edit, goes when it is replaced, and cannot be someone else's file", async () => {
    const key = await given.file(admin);
    const { id } = await admin.createArticle({ ...text, summary: 'Pagi', coverKey: key });
    expect(await admin.updateArticle({ id, title: 'Quba' })).toMatchObject({ summary: 'Pagi', coverKey: key });
    expect((await guest.getArticleCover({ id, key })).type).toBe('image/webp');

    const passport = await given.file(await given.pilgrim());
    expect(await outcomeOf(admin.updateArticle({ id, coverKey: passport }))).toBe('403 forbidden');
    expect(await outcomeOf(guest.getArticleCover({ id, key: passport }))).toBe('404 not_found');
    await admin.updateArticle({ id, coverKey: await given.file(admin) });
    expect(await outcomeOf(admin.getFile({ key }))).toBe('404 not_found');
  });

  test('an experience is saved once, for one reader, and only while it is published', async () => {
    const [reader, other] = [await given.pilgrim(), await given.pilgrim()];
    const { id } = await admin.createArticle({ ...text, publishedAt: inHours(0) });
    await Promise.all(times(2, () => reader.saveArticle({ id })));
    await other.unsaveArticle({ id });
    expect((await reader.listSavedArticles()).items).toMatchObject([{ id }]);
    expect((await other.listSavedArticles()).items).toEqual([]);
    await admin.updateArticle({ id, publishedAt: null });
    expect((await reader.listSavedArticles()).items).toEqual([]);
    expect(await outcomeOf(admin.deleteArticle({ id }))).toBe('ok');
  });
});

describe('videos', () => {
  test.each(['"><script>alert(1)</script>', 'javascript:alert(1)', '../logins?x=1#y', "$&$'{sourceId}"])(
    'the id %s stays one part of the player’s path, and text on its page',
    async (sourceId) => {
      const { playerUrl } = await admin.addVideo({ kind: 'guide', title: 'Tawaf', sourceId });
      const { origin, pathname, search, hash } = new URL(playerUrl!);
      expect([origin, search, hash]).toEqual([stack.toolsUrl, '', '']);
      expect(pathname.split('/').map(decodeURIComponent)).toEqual(['', 'player', sourceId]);
      expect(await (await fetch(playerUrl!)).text()).not.toContain('<script');
    },
  );

  test('an id of dots is refused', async () => {
    expect(await outcomeOf(admin.previewVideo({ sourceId: '..' }))).toBe('400 invalid_request');
  });

  test('the list is by kind', async () => {
    const { id } = await admin.addVideo({ kind: 'live', title: 'Makkah', sourceId: 'kaaba' });
    expect((await guest.listVideos({ kind: 'live' })).items).toMatchObject([{ id, sourceId: 'kaaba' }]);
  });

  test.each(['https://player.example/embed', 'https://{sourceId}.example/{sourceId}', 'javascript:{sourceId}'])(
    'the server will not start with the player address %s',
    (VIDEO_PLAYER_URL) => expect(() => readSettings({ VIDEO_PLAYER_URL })).toThrow('VIDEO_PLAYER_URL'),
  );
});

test('an emergency number holds only what is dialled, and the urgent ones come first', async () => {
  const name = { id: 'Bantuan', en: 'Help' };
  await admin.addEmergencyNumber({ name, number: '+966 (50) 000-0000' });
  await admin.addEmergencyNumber({ name, number: ' 911 ', urgent: true });
  expect(await outcomeOf(admin.addEmergencyNumber({ name, number: '*21*911#' }))).toBe('400 invalid_request');
  expect((await guest.listEmergencyNumbers()).items).toMatchObject([{ number: '911' }, { number: '+966500000000' }]);
});

test('a day has one rate, and one with a digit missing is refused', async () => {
  await admin.setExchangeRate({ idrPerSar: 4500, idrPerUsd: 16_900 });
  const { date } = await admin.setExchangeRate({ idrPerSar: 'Rp 4.400' });
  expect(await outcomeOf(admin.setExchangeRate({ idrPerSar: 440 }))).toBe('400 invalid_request');
  const { items } = await guest.listExchangeRates();
  expect(items.filter((rate) => rate.date === date)).toEqual([{ date, idrPerSar: 4400, idrPerUsd: 16_500 }]);
});
