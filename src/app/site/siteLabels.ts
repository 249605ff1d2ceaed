import type { OrganizationRole, Role, Site } from '../../protocol/generated';
import { formatCount } from '../formatting';

export const ROLES: readonly Role[] = ['operator', 'engineer', 'manager'];

export const ROLE_LABELS = {
  operator: 'Operator',
  engineer: 'Engineer',
  manager: 'Manager',
  administrator: 'Administrator',
} as const;

/** `Operator and manager` */
export function formatRoles(roles: readonly Role[]): string {
  const names = ROLES.filter((role) => roles.includes(role));
  const text = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `Engineer`, or `Operator in 2 sections` for a user without a whole-site grant. */
export function formatSiteRoles(
  { grants }: Pick<Site, 'grants'>,
  organizationRole: OrganizationRole | null,
): string {
  if (organizationRole === 'administrator') return ROLE_LABELS.administrator;
  const siteGrants = grants.filter(({ sectionId }) => sectionId === null);
  if (siteGrants.length > 0) return formatRoles(siteGrants.map(({ role }) => role));
  if (grants.length === 0) return 'No sections';
  const sectionCount = new Set(grants.map(({ sectionId }) => sectionId)).size;
  return `${formatRoles(grants.map(({ role }) => role))} in ${formatCount(sectionCount, 'section')}`;
}

/** `5 of 6 devices online` */
export function formatDevicesOnline({
  deviceCount,
  onlineDeviceCount,
}: Pick<Site, 'deviceCount' | 'onlineDeviceCount'>): string {
  return deviceCount === 0
    ? 'No devices yet'
    : `${onlineDeviceCount} of ${formatCount(deviceCount, 'device')} online`;
}
