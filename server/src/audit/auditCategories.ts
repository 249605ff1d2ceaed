import { type AuditAction, auditActionSchema } from './auditActions.js';
import type { AuditCategory } from './auditSchemas.js';

/** By the part of the action before the dot. Every other action is configuration. */
const CATEGORIES_BY_SUBJECT: Partial<Record<string, AuditCategory>> = {
  command: 'commands',
  alarm: 'alarms',
  invitation: 'people',
  grants: 'people',
  user: 'people',
};

export function getAuditCategory(action: AuditAction): AuditCategory {
  return CATEGORIES_BY_SUBJECT[action.slice(0, action.indexOf('.'))] ?? 'configuration';
}

export function listCategoryActions(category: AuditCategory): AuditAction[] {
  return auditActionSchema.options.filter((action) => getAuditCategory(action) === category);
}
