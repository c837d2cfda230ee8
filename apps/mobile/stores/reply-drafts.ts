import { createAccountStore } from './account-store';

/** What is typed and not yet sent, by the id of its chat or ticket. */
export const useReplyDrafts = createAccountStore<{ drafts: Record<string, string> }>('reply-drafts', 1, { drafts: {} });

export function editReplyDraft(id: string, edit: (draft: string) => string): void {
  useReplyDrafts.setState(({ drafts: { [id]: draft = '', ...others } }) => {
    const text = edit(draft);
    return { drafts: text ? { ...others, [id]: text } : others };
  });
}
