import { inspect } from 'node:util';
import fc from 'fast-check';
import {
  clientEvents,
  isRefusal,
  requestHeaders,
  routePath,
  routes,
  toRefusal,
  type ClientEventName,
  type Route,
  type RouteName,
} from '@sesafar/contract';
import { rateLimits } from '@sesafar/database';
import type { Call, Row } from '../access/row';
import { accessTable } from '../access/rows';
import { setScene, type Scene, type Stage } from '../access/scene';
import type { Person } from '../support/given';
import { emitOnce } from '../support/sockets';
import { spoilers, type RawRequest } from './broken-requests';
import { changesTo } from './values';

type Spoiler = (typeof spoilers)[string];

const rows = Object.values(accessTable).flatMap((feature) => feature.filter(({ allowed }) => allowed.length > 0));
const routeOf = (name: Call): Route | undefined => routes[name as RouteName];
const inputOf = (name: Call) => (routeOf(name) ?? clientEvents[name as ClientEventName]).input;
const callerOf = (scene: Scene, { allowed }: Row) => scene[allowed[0] as keyof Scene] as Person;
const idsIn = (scene: Scene) => [...new Set(JSON.stringify(scene).match(/\b\w{8}(-\w{4}){3}-\w{12}\b/g))];

function encode(name: RouteName, input: Record<string, unknown>): RawRequest {
  // An address cannot hold half a surrogate pair.
  const inAddress = Object.entries(input).map(([key, value]) => [key, value && Buffer.from(String(value)).toString()]);
  const path = routePath(name, Object.fromEntries(inAddress));
  if (!(input.file instanceof Blob)) return { path, body: JSON.stringify(input) };
  const body = new FormData();
  body.append('file', input.file);
  return { path, body };
}

async function statusOf(apiUrl: string, name: Call, input: object, caller: Person, spoil?: Spoiler) {
  const [route, token] = [routeOf(name), caller.session.accessToken];
  if (!route) {
    const acknowledgement = await emitOnce(apiUrl, token, name, input);
    return acknowledgement.ok ? 200 : toRefusal(acknowledgement).status;
  }
  const valid = encode(name as RouteName, { ...input });
  const { path, headers, body } = { ...valid, ...spoil?.(valid) };
  const response = await fetch(apiUrl + path, {
    method: route.method,
    headers: { ...requestHeaders({ token }), ...headers },
    body: route.method === 'GET' ? undefined : body,
  });
  await response.arrayBuffer();
  return response.status;
}

/**
 * Takes each valid call of the access table, changes it `tries` times and spoils it `spoiled` times. Three tries in
 * four keep only the changes that the contract accepts, because only those reach a handler.
 */
export async function runFuzz(
  stage: Stage,
  { seed, tries, spoiled }: { seed: number; tries: number; spoiled: number },
) {
  const report = { failures: [] as string[], taken: 0, refused: 0 };
  let scene = await setScene(stage);

  async function validInput(row: Row) {
    await stage.db.delete(rateLimits);
    const make = async () => (await row.input(scene, callerOf(scene, row))) as object;
    // An earlier try may have spent the wallet or suspended one of the cast.
    return make().catch(async (error: unknown) => {
      if (!isRefusal(error) || error.status >= 500) throw error;
      scene = await setScene(stage);
      return make();
    });
  }

  async function send(row: Row, input: object, spoiler = '') {
    const status = await statusOf(stage.apiUrl, row.name, input, callerOf(scene, row), spoilers[spoiler]);
    const shown = inspect(input, { depth: 4, maxStringLength: 80, breakLength: Infinity });
    if (status >= 500) report.failures.push(`${status} ${row.title} ${spoiler} ${shown}`);
    report[status < 400 ? 'taken' : 'refused']++;
    return status;
  }

  async function fuzz(row: Row, index: number) {
    const [schema, route] = [inputOf(row.name), routeOf(row.name)];
    let valid = await validInput(row);
    const samples = schema ? fc.sample(changesTo(schema, idsIn(scene)), { seed: seed + index, numRuns: tries }) : [];
    for (const [turn, changes] of samples.entries()) {
      const keep = (input: object) => turn % 4 === 3 || schema!.safeParse(input).success;
      const input = changes.reduce<object>(
        (kept, change) => (keep({ ...kept, ...change }) ? { ...kept, ...change } : kept),
        valid,
      );
      const status = await send(row, input);
      if (status === 429 || (status < 400 && route?.method !== 'GET')) valid = await validInput(row);
    }
    const names = Object.keys(spoilers);
    // Routes with a body of their own kind have a parser of their own too, so they get every spoiler.
    const count = route ? Math.min(route.body ? Infinity : spoiled, names.length) : 0;
    for (let turn = 0; turn < count; turn++) await send(row, valid, names[(index + turn) % names.length]);
  }

  const shared = rows.filter(({ alone }) => !alone);
  for (const [index, row] of shared.entries()) await fuzz(row, index);
  // What was taken in must also come back out: in lists, PDFs and spreadsheets.
  for (const row of shared) if (routeOf(row.name)?.method === 'GET') await send(row, await validInput(row));
  for (const [index, row] of rows.filter(({ alone }) => alone).entries()) {
    scene = await setScene(stage);
    await fuzz(row, index);
  }
  return report;
}
