import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useConnection, useSite } from '../../../app';
import { getPhoneTimeZone } from '../../../app/formatting';
import { siteFormSchema } from '../../../app/plant/formSchemas';
import { useEditedObject } from '../../../app/plant/useEditedObject';
import { useTimeZoneChoices } from '../../../app/plant/useTimeZoneChoices';
import { createSite, deleteSite, updateSite, type Site } from '../../../protocol/generated';
import { FormChoiceRow, FormInputRow, RetryRow, RowGroup, ValueRow } from '../../components';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { PlantEditorFrame } from './PlantEditorFrame';
import { UnavailablePage } from './UnavailablePage';

interface SiteFormProps {
  readonly site?: Site;
  readonly onLoadLatest?: () => void;
}

function SiteForm({ site, onLoadLatest }: SiteFormProps): ReactElement {
  const navigation = useRootNavigation();
  const { isOffline } = useConnection();
  const [defaultValues] = useState({
    name: site?.name ?? '',
    timezone: site?.timezone ?? getPhoneTimeZone(),
  });
  const form = useForm({ resolver: zodResolver(siteFormSchema), defaultValues });
  const timeZones = useTimeZoneChoices(defaultValues.timezone);

  return (
    <PlantEditorFrame
      objectName="Site"
      title={site ? 'Site settings' : 'New site'}
      form={form}
      isNew={!site}
      sendRequest={(client, body) =>
        site
          ? updateSite({ client, path: { siteId: site.id }, body: { ...body, version: site.version } })
          : createSite({ client, body })
      }
      onSaved={site ? undefined : ({ id }) => navigation.replace('Site', { siteId: id, screen: 'Plant' })}
      onLoadLatest={onLoadLatest}
      deletion={
        site && {
          name: site.name,
          consequence:
            'All its devices are disconnected and its alarms stop, for everyone. This can’t be undone.',
          sendRequest: (client) => deleteSite({ client, path: { siteId: site.id } }),
          onDeleted: () => navigation.popTo('SitePicker'),
        }
      }
    >
      <RowGroup note="Alarms, trends and reports show this time zone’s clock, wherever you are.">
        <FormInputRow control={form.control} name="name" label="Name" placeholder="e.g. Riverside Works" />
        <FormChoiceRow
          control={form.control}
          name="timezone"
          label="Time zone"
          presentation="list"
          options={timeZones.choices}
        />
        {timeZones.error !== null && !isOffline && (
          <RetryRow description="The other time zones couldn’t be loaded." onPress={timeZones.retry} />
        )}
      </RowGroup>
      {site && (
        <RowGroup>
          <ValueRow
            label="Alarm reminders"
            description="When an unacknowledged alarm is repeated and escalated"
            onPress={() => navigation.navigate('AlarmSettings', { siteId: site.id })}
          />
        </RowGroup>
      )}
    </PlantEditorFrame>
  );
}

function OpenSiteEditor(): ReactElement {
  const site = useSite();
  const { original, loadLatest } = useEditedObject(site);
  if (!site.permissions.canConfigure) return <UnavailablePage objectName="Site" cause="notPermitted" />;
  return <SiteForm key={original?.version} site={original} onLoadLatest={loadLatest} />;
}

export function SiteEditorScreen({ route }: RootScreenProps<'SiteEditor'>): ReactElement {
  return route.params?.siteId === undefined ? <SiteForm /> : <OpenSiteEditor />;
}
