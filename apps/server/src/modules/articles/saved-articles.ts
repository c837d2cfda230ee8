import { and, desc, eq } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { articles, savedArticles, type Database } from '@sesafar/database';
import { MAX_SAVED_ARTICLES } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { lockUser } from '../people/users';
import { cardColumns, isPublished } from './read-articles';

type Saved = Answer<'listSavedArticles'>;

function readSaved(db: Database, userId: string, now: Date): Promise<Saved['items']> {
  return db
    .select(cardColumns)
    .from(savedArticles)
    .innerJoin(articles, eq(articles.id, savedArticles.articleId))
    .where(and(eq(savedArticles.userId, userId), isPublished(now)))
    .orderBy(desc(savedArticles.id));
}

export async function listSavedArticles({ db, clock }: Services, viewer: Viewer): Promise<Saved> {
  return { items: await readSaved(db, viewer.id, clock.now()), nextCursor: null };
}

export function saveArticle({ transact }: Services, viewer: Viewer, { id }: Parsed<'saveArticle'>): Promise<void> {
  return transact(async (tx) => {
    await lockUser(tx, viewer.id);
    found(
      await tx
        .select({ id: articles.id })
        .from(articles)
        .where(and(eq(articles.id, id), isPublished(tx.now)))
        .for('key share'),
    );
    await tx.insert(savedArticles).values({ userId: viewer.id, articleId: id }).onConflictDoNothing();
    if ((await readSaved(tx, viewer.id, tx.now)).length > MAX_SAVED_ARTICLES)
      throw new Refusal('limit_reached', { limit: MAX_SAVED_ARTICLES });
  });
}

export async function unsaveArticle(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'unsaveArticle'>,
): Promise<void> {
  await services.db
    .delete(savedArticles)
    .where(and(eq(savedArticles.userId, viewer.id), eq(savedArticles.articleId, id)));
}
