import { readFileSync, writeFileSync } from 'node:fs';

import { openApiDocument } from '../openApi.ts';

const FILE = 'docs/openapi.json';

test('the published OpenAPI document is the one that the contracts give', () => {
  const generated = `${JSON.stringify(openApiDocument(), null, 2)}\n`;
  if (process.env.WRITE_OPENAPI) writeFileSync(FILE, generated);
  expect(readFileSync(FILE, 'utf8')).toBe(generated);
});
