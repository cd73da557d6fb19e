// Writes the app's API types and field limits from the server's OpenAPI file.
import { readFile, writeFile } from 'node:fs/promises';
import generateTypes, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import { parse } from 'yaml';

interface PropertySchema {
  maxLength?: number;
  maximum?: number;
  maxItems?: number;
  items?: PropertySchema;
}

type Schemas = Record<string, { properties?: Record<string, PropertySchema> }>;

async function writeGeneratedFile(path: string, source: string): Promise<void> {
  const header = '// This file is auto-generated from server/api/openapi.yaml by `npm run generate`.\n\n';
  await writeFile(path, await format(header + source, { ...(await resolveConfig(path)), filepath: path }));
}

function collectFieldLimits(schemas: Schemas): Record<string, Record<string, number>> {
  const limits: Record<string, Record<string, number>> = {};
  for (const [schemaName, schema] of Object.entries(schemas)) {
    for (const [field, property] of Object.entries(schema.properties ?? {})) {
      const limit = property.maxLength ?? property.maximum ?? property.maxItems;
      if (limit !== undefined) {
        (limits[schemaName] ??= {})[field] = limit;
      }
      if (property.items?.maxLength !== undefined) {
        (limits[schemaName] ??= {})[`${field}Item`] = property.items.maxLength;
      }
    }
  }
  return limits;
}

const specSource = await readFile('server/api/openapi.yaml', 'utf8');
const types = await generateTypes(specSource, { rootTypes: true, rootTypesNoSchemaPrefix: true });
await writeGeneratedFile('src/types/api.ts', astToString(types));
await writeGeneratedFile(
  'src/types/fieldLimits.ts',
  `/** The maximum length, value or item count of each field. */
  export const FIELD_LIMITS = ${JSON.stringify(collectFieldLimits(parse(specSource).components.schemas))} as const;`,
);
