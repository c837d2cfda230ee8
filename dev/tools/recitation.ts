import { readFileSync } from 'node:fs';
import { Router } from 'express';
import { inProject } from '../environment';

const chime = readFileSync(inProject('dev/tools/chime.mp3'));

/** Stands in for the operator's recordings: two or three chimes, so that one ayah can be told from the next. */
export const sampleRecitation = Router().get(/^\/recitation\/\d{3}(\d{3})\.mp3$/, ({ params }, response) =>
  response.type('mp3').send(Buffer.concat(Array<Buffer>(2 + (Number(params[0]) % 2)).fill(chime))),
);
