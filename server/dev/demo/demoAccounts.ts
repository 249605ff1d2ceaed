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
  { email: DEMO_OPERATOR_EMAIL, displayName: 'Duty operator', description: 'Operator', role: 'operator' },
  {
    email: 'engineer@example.com',
    displayName: 'Controls engineer',
    description: 'Engineer',
    role: 'engineer',
  },
  { email: 'manager@example.com', displayName: 'Plant manager', description: 'Manager', role: 'manager' },
  {
    email: 'dosing@example.com',
    displayName: 'Dosing operator',
    description: 'Operator in the Dosing room only',
    role: 'operator',
    sectionName: 'Dosing room',
  },
  {
    email: 'new-engineer@example.com',
    displayName: 'New engineer',
    description: 'Engineer with no sites',
    organizationRole: 'engineer',
  },
  {
    email: 'admin@example.com',
    displayName: 'Administrator',
    description: 'Administrator',
    organizationRole: 'administrator',
  },
];
