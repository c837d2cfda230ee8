import { Refusal } from '@sesafar/contract';
import type { Handlers } from '../../http/handler';

function refuse(reason: string): never {
  throw new Refusal('not_ready', { reason });
}

export const healthHandlers = {
  async getHealth({ db, phase }) {
    if (phase() !== 'running') refuse(phase());
    await db.$client.query('select').catch(() => refuse('no_database'));
    return { status: 'ready' };
  },
  getLiveness: () => ({ status: 'alive' }),
} satisfies Partial<Handlers>;
