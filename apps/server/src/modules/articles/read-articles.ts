import { and, desc, eq, getTableColumns, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { id as recordId, type Parsed } from '@sesafar/contract';
import { articles, hasWords } from '@sesafar/database';
import { languages } from '@sesafar/rules';
import type { Answer, Caller, Download, Viewer } from '../../http/handler';
import { readCursor, selectPage, toPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { downloadPicture } from '../files/download-file';

const { body, ...allButBody } = getTableColumns(articles);
export const cardColumns = allButBody;

export const isPublished = (now: Date): SQL => lte(articles.publishedAt, now);

const feedCursor = z.tuple([z.iso.datetime().regex(/^[12]/), recordId, z.enum(languages)]);

export async function listArticles(
  { db, clock }: Services,
  reader: Caller,
  { kind, cursor, limit }: Parsed<'listArticles'>,
): Promise<Answer<'listArticles'>> {
  const end = readCursor(cursor, feedCursor);
  const inTurn = [...new Set([reader.language, ...languages])];
  const rows: Answer<'listArticles'>['items'] = [];
  for (const language of inTurn.slice(end ? inTurn.indexOf(end[2]) : 0)) {
    const last = end?.[2] === language ? end : undefined;
    const which = and(
      eq(articles.language, language),
      isPublished(clock.now()),
      kind && eq(articles.kind, kind),
      // The date alone too: beside the bound on "now", PostgreSQL would not start its scan from the pair.
      last && lte(articles.publishedAt, new Date(last[0])),
      last && sql`(${articles.publishedAt}, ${articles.id}) < (${last[0]}, ${last[1]})`,
    );
    const newestFirst = db
      .select(cardColumns)
      .from(articles)
      .where(which)
      .orderBy(desc(articles.publishedAt), desc(articles.id));
    rows.push(...(await newestFirst.limit(limit + 1 - rows.length)));
    if (rows.length > limit) break;
  }
  return toPage(rows, limit, (row) => [row.publishedAt, row.id, row.language]);
}

export async function getArticle(
  { db, clock }: Services,
  _caller: Caller,
  { id }: Parsed<'getArticle'>,
): Promise<Answer<'getArticle'>> {
  return found(
    await db
      .select()
      .from(articles)
      .where(and(eq(articles.id, id), isPublished(clock.now()))),
  );
}

/** A draft's cover is served too, for its preview: only an admin is ever told its key. */
export async function getArticleCover(
  services: Services,
  _caller: Caller,
  { id, key, size }: Parsed<'getArticleCover'>,
): Promise<Download> {
  found(
    await services.db
      .select({ id: articles.id })
      .from(articles)
      .where(and(eq(articles.id, id), eq(articles.coverKey, key))),
  );
  return downloadPicture(services, key, size);
}

export function listAllArticles(
  { db }: Services,
  _admin: Viewer,
  { kind, drafts, q, ...page }: Parsed<'listAllArticles'>,
): Promise<Answer<'listAllArticles'>> {
  const where = and(
    kind && eq(articles.kind, kind),
    drafts ? isNull(articles.publishedAt) : undefined,
    q ? hasWords(articles.title, q) : undefined,
  );
  return selectPage(db.select(cardColumns).from(articles), { by: [articles.id], where }, page);
}

export async function getAnyArticle(
  { db }: Services,
  _admin: Viewer,
  { id }: Parsed<'getAnyArticle'>,
): Promise<Answer<'getAnyArticle'>> {
  return found(await db.select().from(articles).where(eq(articles.id, id)));
}
