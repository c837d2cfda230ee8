import { and, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Parsed } from '@sesafar/contract';
import { auditEntries, users } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { onDays, sortedAs } from '../../http/table-query';
import type { Services } from '../../services';
import { contactOf } from './contact';

const concerned = alias(users, 'concerned');

export function listAuditEntries(
  { db }: Services,
  _admin: Viewer,
  { actorId, aboutId, ...page }: Parsed<'listAuditEntries'>,
): Promise<Answer<'listAuditEntries'>> {
  const entries = db
    .select({
      ...getTableColumns(auditEntries),
      name: users.name,
      actor: contactOf(users),
      about: contactOf(concerned),
    })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.actorId))
    .leftJoin(concerned, eq(concerned.id, auditEntries.aboutId));
  const where = and(
    actorId ? eq(auditEntries.actorId, actorId) : undefined,
    aboutId ? eq(auditEntries.aboutId, aboutId) : undefined,
    onDays(auditEntries.at, page),
  );
  const order = sortedAs(page, auditEntries.id, { name: users.name, action: auditEntries.action });
  return selectPage(entries, { ...order, where }, page);
}
