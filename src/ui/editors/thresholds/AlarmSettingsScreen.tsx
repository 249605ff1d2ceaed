import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSite } from '../../../app';
import { useAlarmSettings } from '../../../app/alarms/ruleQueries';
import { alarmSettingsFormSchema } from '../../../app/alarms/ruleSchemas';
import { setAlarmSettings, type AlarmSettings } from '../../../protocol/generated';
import { FormInputRow, RowGroup } from '../../components';
import { PlantEditorFrame } from '../plant/PlantEditorFrame';
import { UnavailablePage } from '../plant/UnavailablePage';
import { LoadingPage } from './LoadingPage';

const TITLE = 'Alarm reminders';

interface AlarmSettingsFormProps {
  readonly settings: AlarmSettings;
  readonly onLoadLatest: () => void;
}

function AlarmSettingsForm({ settings, onLoadLatest }: AlarmSettingsFormProps): ReactElement {
  const site = useSite();
  const form = useForm({
    resolver: zodResolver(alarmSettingsFormSchema, undefined, { raw: true }),
    defaultValues: {
      repeatMinutes: String(settings.repeatMinutes),
      escalationMinutes: String(settings.escalationMinutes),
    },
  });
  const minuteProps = { control: form.control, kind: 'digits', unit: 'min' } as const;
  return (
    <PlantEditorFrame
      objectName={TITLE}
      title={TITLE}
      subtitle={site.name}
      form={form}
      sendRequest={(client, values) =>
        setAlarmSettings({
          client,
          path: { siteId: site.id },
          body: { ...alarmSettingsFormSchema.parse(values), version: settings.version },
        })
      }
      onLoadLatest={onLoadLatest}
    >
      <RowGroup
        title="Unacknowledged critical alarms"
        note="Both times count from the alarm. Acknowledging or shelving it stops them."
      >
        <FormInputRow
          {...minuteProps}
          name="repeatMinutes"
          label="Repeat after"
          hint="Everyone who was notified gets it again."
        />
        <FormInputRow
          {...minuteProps}
          name="escalationMinutes"
          label="Escalate after"
          hint="The managers get it by push and email."
        />
      </RowGroup>
    </PlantEditorFrame>
  );
}

export function AlarmSettingsScreen(): ReactElement {
  const site = useSite();
  const query = useAlarmSettings(site.id);
  if (!site.permissions.canConfigure) return <UnavailablePage objectName="Site" cause="notPermitted" />;
  if (!query.data) return <LoadingPage title={TITLE} subtitle={site.name} query={query} />;
  return (
    <AlarmSettingsForm
      key={query.data.version}
      settings={query.data}
      onLoadLatest={() => void query.refetch()}
    />
  );
}
