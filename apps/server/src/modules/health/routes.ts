import { sql } from 'drizzle-orm';
import type { Handlers } from '../../http/handler';

export const healthHandlers = {
  async getHealth({ db }) {
    await db.execute(sql`select 1`);
    return { status: 'ready' };
  },
} satisfies Partial<Handlers>;
