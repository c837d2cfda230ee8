import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { describeApi, OPENAPI_FILE } from '../../scripts/openapi';

const described = JSON.parse(describeApi());

test('docs/openapi.json is current: `npm run openapi` writes it', async () => {
  expect(JSON.parse(await readFile(OPENAPI_FILE, 'utf8'))).toEqual(described);
});

test("a route's fields are described where they are sent", () => {
  const { post } = described.paths['/orders/{id}/pay'];
  expect(post.parameters).toMatchObject([
    { in: 'path', name: 'id', required: true },
    { $ref: '#/components/parameters/idempotencyKey' },
  ]);
  expect(post.requestBody.content['application/json'].schema.required).toEqual(['paymentMethod']);

  const { get } = described.paths['/offerings'];
  expect(get.security).toEqual([]);
  expect(get.parameters).toContainEqual(expect.objectContaining({ in: 'query', name: 'category' }));
});
