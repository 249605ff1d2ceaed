import { z } from 'zod';
import { createListSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';

const timeZoneEntrySchema = z
  .object({ id: z.string(), name: z.string().describe('Such as “Central European Time”') })
  .meta({ id: 'TimeZone' });
type TimeZoneEntry = z.infer<typeof timeZoneEntrySchema>;

function describeTimeZone(id: string): TimeZoneEntry {
  const parts = new Intl.DateTimeFormat('en-GB', {
    timeZone: id,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return { id, name: parts.find(({ type }) => type === 'timeZoneName')?.value ?? id };
}

/** Built on first use: it takes a formatter for each of some 400 zones. */
let timeZones: TimeZoneEntry[] | undefined;

export const timeZoneRoutes = [
  defineRoute({
    method: 'get',
    path: '/time-zones',
    operationId: 'listTimeZones',
    summary: 'List the time zones that a site can have. Hermes cannot list them on the phone',
    result: createListSchema(timeZoneEntrySchema),
    handle() {
      timeZones ??= [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map(describeTimeZone);
      return { items: timeZones, nextCursor: null };
    },
  }),
];
