import type { ReactElement } from 'react';
import { useSite, useSiteTree } from '../../../app';
import { getPhoneTimeZone } from '../../../app/formatting';
import { AuditLogView } from './AuditLogView';

export function AuditLogScreen(): ReactElement {
  const { id, name, timezone } = useSite();
  const sections = useSiteTree().tree?.sections.filter(({ permissions }) => permissions.canReport) ?? [];
  return <AuditLogView siteId={id} name={name} timeZone={timezone} sections={sections} />;
}

export function OrganizationAuditLogScreen(): ReactElement {
  return <AuditLogView siteId={null} name="Organisation" timeZone={getPhoneTimeZone()} sections={null} />;
}
