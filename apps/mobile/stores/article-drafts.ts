import type { articleText } from '@sesafar/contract';
import type { z } from 'zod';
import { createAccountStore } from './account-store';

export type ArticleDraft = z.input<typeof articleText>;

/** What an admin has typed and not yet saved, by the article's id. */
export const useArticleDrafts = createAccountStore<{ drafts: Record<string, ArticleDraft | undefined> }>(
  'article-drafts',
  1,
  { drafts: {} },
);

export function setArticleDraft(id: string, draft: ArticleDraft | undefined): void {
  useArticleDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: draft } }));
}
