import { asc, desc } from 'drizzle-orm';
import { emergencyNumbers as numbers } from '@sesafar/database';
import { MAX_EMERGENCY_NUMBERS as limit } from '@sesafar/rules';
import type { Answer } from '../../http/handler';
import type { Services } from '../../services';
import { contentEditor } from '../audit/content-editor';

export const numbersEditor = contentEditor(numbers, {
  name: 'EmergencyNumber',
  limit,
  labelOf: ({ number }) => number,
});

export async function listEmergencyNumbers({ db }: Services): Promise<Answer<'listEmergencyNumbers'>> {
  return { items: await db.select().from(numbers).orderBy(desc(numbers.urgent), asc(numbers.id)), nextCursor: null };
}
