import { endpointNames } from '@huoyuan/contract/endpoints';
import { expect, test } from 'vitest';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('the OpenAPI document describes every endpoint, with its key and its refusals', async () => {
  const { paths } = await (await fetch(`${world.url}/api/openapi.json`)).json();
  expect(Object.keys(paths)).toEqual(endpointNames.map((name) => `/api/${name}`));

  const { parameters, requestBody, responses } = paths['/api/confirmCheckout'].post;
  expect(parameters).toMatchObject([{ name: 'idempotency-key', required: true }]);
  expect(requestBody.content['application/json'].schema.required).toEqual([
    'lineIds',
    'fingerprint',
  ]);
  expect(responses[409].description).toContain('outOfStock');
});

test('no two features declare an endpoint of the same name', () => {
  const modules = import.meta.glob('../../../packages/contract/src/endpoints/*.ts', {
    eager: true,
  });
  const declared = Object.values(modules)
    .flatMap((module) => Object.entries(module))
    .filter(([exportName]) => exportName.endsWith('Endpoints'))
    .flatMap(([, table]) => Object.keys(table));
  expect(declared.sort()).toEqual(endpointNames.toSorted());
});
