import type { Parsed } from '@sesafar/contract';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { changeTraveller } from './travellers';
import { changeUser, readUser } from './users';

export function updateMe(
  { transact }: Services,
  viewer: Viewer,
  { language, ...details }: Parsed<'updateMe'>,
): Promise<Answer<'updateMe'>> {
  return transact(async (tx) => {
    if (language) await changeUser(tx, viewer.id, { language });
    await changeTraveller(tx, viewer, { ...details, id: viewer.id });
    return readUser(tx, viewer.id);
  });
}
