import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildOpenApiDocument } from '@/dev/openapi/buildOpenApiDocument';
import { runCommand } from '@/server/cli/runCommand';

const OUTPUT_PATH = path.join(__dirname, '../../docs/openapi.json');

runCommand(async () => {
  await writeFile(OUTPUT_PATH, `${JSON.stringify(await buildOpenApiDocument(), null, 2)}\n`);
});
