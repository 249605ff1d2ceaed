import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../../app';
import { useCommunicationRule } from '../../../app/alarms/ruleQueries';
import { communicationRuleFormSchema } from '../../../app/alarms/ruleSchemas';
import { setCommunicationRule, type CommunicationRule, type Device } from '../../../protocol/generated';
import { Fieldset, FormSwitchRow, RowGroup } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { PlantEditorFrame } from '../plant/PlantEditorFrame';
import { UnavailablePage } from '../plant/UnavailablePage';
import { LoadingPage } from './LoadingPage';
import { SeverityAndDelayRows } from './SeverityAndDelayRows';

const TITLE = 'Offline alarm';

interface CommunicationRuleFormProps {
  readonly device: Device;
  readonly rule: CommunicationRule;
  readonly onLoadLatest: () => void;
}

function CommunicationRuleForm({ device, rule, onLoadLatest }: CommunicationRuleFormProps): ReactElement {
  const { canConfigure } = device.permissions;
  const form = useForm({
    resolver: zodResolver(communicationRuleFormSchema, undefined, { raw: true }),
    defaultValues: {
      isEnabled: rule.isEnabled,
      severity: rule.severity,
      delaySeconds: String(rule.delaySeconds),
    },
  });
  return (
    <PlantEditorFrame
      objectName={TITLE}
      title={TITLE}
      subtitle={device.name}
      form={form}
      isSaveDisabled={!canConfigure}
      sendRequest={(client, values) =>
        setCommunicationRule({
          client,
          path: { deviceId: device.id },
          body: { ...communicationRuleFormSchema.parse(values), version: rule.version },
        })
      }
      onLoadLatest={onLoadLatest}
    >
      <Fieldset isDisabled={!canConfigure}>
        <RowGroup
          note={
            canConfigure
              ? 'While a device is offline, its tags can’t raise alarms.'
              : 'Only an engineer can change this.'
          }
        >
          <FormSwitchRow control={form.control} name="isEnabled" label="Alarm when it goes offline" />
          <SeverityAndDelayRows control={form.control} severityName="severity" delayName="delaySeconds" />
        </RowGroup>
      </Fieldset>
    </PlantEditorFrame>
  );
}

export function CommunicationRuleScreen({ route }: RootScreenProps<'CommunicationRule'>): ReactElement {
  const device = useDevice(route.params.deviceId);
  const query = useCommunicationRule(route.params.deviceId);
  if (!device) return <UnavailablePage objectName="Device" cause="missing" />;
  if (!query.data) return <LoadingPage title={TITLE} subtitle={device.name} query={query} />;
  return (
    <CommunicationRuleForm
      key={query.data.version}
      device={device}
      rule={query.data}
      onLoadLatest={() => void query.refetch()}
    />
  );
}
