import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Contact } from '@sesafar/contract';

export function contactOf<Users extends Record<keyof Contact, PgColumn>>({
  id,
  name,
  email,
  phone,
}: Users): Pick<Users, keyof Contact> {
  return { id, name, email, phone };
}
