import { buildOpenApiDocument } from '@/dev/openapi/buildOpenApiDocument';
import committedDocument from '@/docs/openapi.json';

test('docs/openapi.json is current (regenerate it with `npm run openapi`)', async () => {
  expect(committedDocument).toEqual(JSON.parse(JSON.stringify(await buildOpenApiDocument())));
});
