import { writeFile } from 'node:fs/promises';
import { organizationRoleSchema } from '../src/access/accessSchemas.js';
import { levelSchema } from '../src/alarms/thresholdSchemas.js';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { clientMessageSchema, serverMessageSchema } from '../src/realtime/messageSchemas.js';
import { routes } from '../src/routes.js';
import { dataTypeSchema } from '../src/telemetry/readingSchemas.js';

// The generator defines a component from its first use, so one that is first used as nullable would admit null.
const schemasUsedAsNullable = [levelSchema, organizationRoleSchema, dataTypeSchema];

const document = createOpenApiDocument(routes, [
  ...schemasUsedAsNullable,
  clientMessageSchema,
  serverMessageSchema,
]);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
