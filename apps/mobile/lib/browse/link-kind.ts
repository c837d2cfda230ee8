/** Where a link in an article may lead. Any other, such as `javascript:`, is no link at all. */
export function linkKind(href: string): 'app' | 'outside' | undefined {
  if (/^\/(?!\/)[\w/?=&%.-]*$/.test(href)) return 'app';
  return /^(https?:\/\/|mailto:|tel:\+?[\d-]+$)/i.test(href) ? 'outside' : undefined;
}
