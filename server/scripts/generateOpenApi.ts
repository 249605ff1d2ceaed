import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { clientMessageSchema, serverMessageSchema } from '../src/realtime/messageSchemas.js';
import { routes } from '../src/routes.js';

const document = createOpenApiDocument(routes, [clientMessageSchema, serverMessageSchema]);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
