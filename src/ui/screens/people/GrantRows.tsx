import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import {
  listScopeRoles,
  replaceScopeRoles,
  selectScopeGrants,
  type GrantScope,
} from '../../../app/people/grantScopes';
import { formatRoles, ROLE_LABELS, ROLES } from '../../../app/site/siteLabels';
import type { Grant, Role } from '../../../protocol/generated';
import { ErrorText, MultiChoiceRow, RowGroup, ValueRow, type FieldBinding } from '../../components';

export const grantsSchema = z.array(z.object({ sectionId: z.string().nullable(), role: z.enum(ROLES) }));

const ROLE_DESCRIPTIONS: Readonly<Record<Role, string>> = {
  operator: 'Watches values, acknowledges alarms, sends commands',
  engineer: 'Operates, edits the plant and thresholds, runs reports',
  manager: 'Reads everything and manages users; sends no commands',
};

const ROLE_OPTIONS = ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DESCRIPTIONS[role],
}));

interface ScopeRowProps {
  readonly label: string;
  readonly roles: readonly Role[];
  readonly emptyText: string;
  readonly onChange: (roles: Role[]) => void;
}

function ScopeRow({ label, roles, emptyText, onChange }: ScopeRowProps): ReactElement {
  return (
    <MultiChoiceRow
      label={label}
      options={ROLE_OPTIONS}
      values={roles}
      valueText={formatRoles(roles) || emptyText}
      valueColor={roles.length > 0 ? 'text' : 'secondary'}
      onChange={onChange}
    />
  );
}

type GrantRowsProps<Values extends FieldValues> = FieldBinding<Values, Values> & {
  readonly scopes: readonly GrantScope[];
  /** The user's whole-site roles, when `scopes` does not let the signed-in user change them. */
  readonly fixedSiteRoles?: readonly Role[];
  readonly isAdministrator?: boolean;
};

/** A form field of type `Grant[]`, with one row for each of `scopes`. */
export function GrantRows<Values extends FieldValues>({
  scopes,
  fixedSiteRoles = [],
  isAdministrator = false,
  ...binding
}: GrantRowsProps<Values>): ReactElement {
  const { field, fieldState } = useController(binding);
  const grants: readonly Grant[] = field.value;
  const hasSiteRole = isAdministrator || fixedSiteRoles.length > 0 || listScopeRoles(grants, null).length > 0;
  const emptySiteText = isAdministrator ? ROLE_LABELS.administrator : 'No role';
  const emptySectionText = hasSiteRole ? 'As whole site' : 'No access';
  return (
    <>
      <RowGroup
        title="Roles"
        note="A role in a section replaces the whole-site operator or engineer role there."
      >
        {fixedSiteRoles.length > 0 && <ValueRow label="Whole site" value={formatRoles(fixedSiteRoles)} />}
        {scopes.map(({ sectionId, label }) => (
          <ScopeRow
            key={sectionId}
            label={label}
            roles={listScopeRoles(grants, sectionId)}
            emptyText={sectionId === null ? emptySiteText : emptySectionText}
            onChange={(roles) =>
              field.onChange(selectScopeGrants(replaceScopeRoles(grants, sectionId, roles), scopes))
            }
          />
        ))}
      </RowGroup>
      {fieldState.error?.message !== undefined && <ErrorText hasIcon message={fieldState.error.message} />}
    </>
  );
}
