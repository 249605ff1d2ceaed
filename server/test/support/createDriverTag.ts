import { randomUUID } from 'node:crypto';
import type { DriverTag } from '../../src/drivers/driver.js';

export function createDriverTag(fields: Partial<DriverTag> = {}): DriverTag {
  return { id: randomUUID(), address: '40001', dataType: 'number', writable: false, options: {}, ...fields };
}
