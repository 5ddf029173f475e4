import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import { createOpenApiDocument } from '../src/openapi/document.js';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const documentJson = JSON.stringify(createOpenApiDocument());
const sourceByPath = {
  '../openapi.json': documentJson,
  '../../lib/api/schema.generated.ts': COMMENT_HEADER + astToString(await openapiTS(documentJson)),
};

for (const [relativePath, source] of Object.entries(sourceByPath)) {
  const filepath = fileURLToPath(new URL(relativePath, import.meta.url));
  const expected = await format(source, { ...(await resolveConfig(filepath)), filepath });
  if (!options.check) {
    await writeFile(filepath, expected);
  } else if ((await readFile(filepath, 'utf8')) !== expected) {
    console.error(`${filepath} is stale. Run \`npm run generate:api\` in server/.`);
    process.exitCode = 1;
  }
}
