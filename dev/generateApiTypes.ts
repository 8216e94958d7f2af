/** Writes the app's API types and input limits from `server/openapi.json`. */
import { readFileSync, writeFileSync } from 'node:fs';

import generateTypeNodes, { astToString } from 'openapi-typescript';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function main(): Promise<void> {
  const document = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

  const typeNodes = await generateTypeNodes(document, {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  writeFileSync('src/domain/api.generated.ts', HEADER + astToString(typeNodes));

  const constants = Object.entries(document['x-input-limits']).map(
    ([name, value]) => `export const ${name} = ${value};\n`,
  );
  writeFileSync('src/domain/inputLimits.generated.ts', HEADER + constants.join(''));
}

void main();
