import type { OrganizationRole, Role } from '../../src/access/accessSchemas.js';
import type { SectionName } from '../plant/SimulatedDevice.js';

export const DEMO_PASSWORD = 'gaugehouse-demo';
export const DEMO_OPERATOR_EMAIL = 'operator@example.com';

interface DemoAccount {
  email: string;
  displayName: string;
  description: string;
  organizationRole?: OrganizationRole;
  role?: Role;
  /** Omitted for a role on the whole site. */
  sectionName?: SectionName;
}

export const DEMO_ACCOUNTS: readonly DemoAccount[] = [
  { email: DEMO_OPERATOR_EMAIL, displayName: 'Sam Okafor', description: 'Operator', role: 'operator' },
  {
    email: 'engineer@example.com',
    displayName: 'Elena Novak',
    description: 'Engineer',
    role: 'engineer',
  },
  { email: 'manager@example.com', displayName: 'Maria Santos', description: 'Manager', role: 'manager' },
  {
    email: 'dosing@example.com',
    displayName: 'Omar Haddad',
    description: 'Operator in the Dosing room only',
    role: 'operator',
    sectionName: 'Dosing room',
  },
  {
    email: 'new-engineer@example.com',
    displayName: 'Nia Campbell',
    description: 'Engineer with no sites',
    organizationRole: 'engineer',
  },
  {
    email: 'admin@example.com',
    displayName: 'Ada Lindqvist',
    description: 'Administrator',
    organizationRole: 'administrator',
  },
];
