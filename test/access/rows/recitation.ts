import { anyone, row } from '../row';

export const recitationRows = [row('getRecitation', anyone)];
