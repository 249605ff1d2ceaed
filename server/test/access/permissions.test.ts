import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  canViewScope,
  canViewSite,
  listSiteCreatorRoles,
  resolvePermissions,
  resolveRoles,
} from '../../src/access/permissions.js';

const SECTION_A = { siteId: 'north', sectionId: 'a' };
const SECTION_B = { siteId: 'north', sectionId: 'b' };
const WHOLE_SITE = { siteId: 'north', sectionId: null };

function createPrincipal(grants, organizationRole = null) {
  return { organizationRole, grants: grants.map(([scope, role]) => ({ ...scope, role })) };
}

const grantArbitrary = fc.tuple(
  fc.constantFrom(SECTION_A, SECTION_B, WHOLE_SITE),
  fc.constantFrom('operator', 'engineer', 'manager'),
);

describe('resolvePermissions', () => {
  test.each([
    ['operator', { canOperate: true, canConfigure: false, canReport: false, canManageUsers: false }],
    ['engineer', { canOperate: true, canConfigure: true, canReport: true, canManageUsers: false }],
    ['manager', { canOperate: false, canConfigure: false, canReport: true, canManageUsers: true }],
  ])('gives a whole-site %s that role’s permissions in every section', (role, expected) => {
    expect(resolvePermissions(createPrincipal([[WHOLE_SITE, role]]), SECTION_A)).toEqual(expected);
  });

  test('adds up the roles on one scope', () => {
    const principal = createPrincipal([
      [WHOLE_SITE, 'manager'],
      [WHOLE_SITE, 'operator'],
    ]);

    expect(resolvePermissions(principal, SECTION_A)).toMatchObject({
      canOperate: true,
      canManageUsers: true,
    });
  });

  test('replaces a site’s engineer grant with the section’s own grant', () => {
    const principal = createPrincipal([
      [WHOLE_SITE, 'engineer'],
      [SECTION_A, 'operator'],
    ]);

    expect(resolveRoles(principal, SECTION_A)).toEqual(['operator']);
  });

  test('makes an administrator a manager without control', () => {
    expect(resolveRoles(createPrincipal([], 'administrator'), SECTION_A)).toEqual(['manager']);
  });

  test('keeps user management for a site manager, whatever other grants they hold', () => {
    fc.assert(
      fc.property(fc.array(grantArbitrary), (grants) => {
        const principal = createPrincipal([...grants, [WHOLE_SITE, 'manager']]);
        expect(resolvePermissions(principal, SECTION_A).canManageUsers).toBe(true);
      }),
    );
  });

  test('gives nothing on another site', () => {
    fc.assert(
      fc.property(fc.array(grantArbitrary), (grants) => {
        expect(resolveRoles(createPrincipal(grants), { siteId: 'south', sectionId: 'a' })).toEqual([]);
      }),
    );
  });
});

describe('visibility', () => {
  const sectionOperator = createPrincipal([[SECTION_A, 'operator']]);

  test('shows the site to a user with a grant on one section', () => {
    expect(canViewSite(sectionOperator, 'north')).toBe(true);
  });

  test('hides the other sections from them', () => {
    expect(canViewScope(sectionOperator, SECTION_B)).toBe(false);
  });
});

describe('listSiteCreatorRoles', () => {
  test.each([
    ['an organisation engineer', createPrincipal([], 'engineer'), ['engineer']],
    ['an administrator', createPrincipal([], 'administrator'), ['manager']],
    ['a whole-site manager', createPrincipal([[WHOLE_SITE, 'manager']]), ['manager']],
    ['a section engineer', createPrincipal([[SECTION_A, 'engineer']]), []],
    ['a whole-site operator', createPrincipal([[WHOLE_SITE, 'operator']]), []],
  ])('resolves the roles of %s', (_description, principal, expected) => {
    expect(listSiteCreatorRoles(principal)).toEqual(expected);
  });
});
