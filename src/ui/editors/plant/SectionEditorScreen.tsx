import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSection, useSite, useSiteState } from '../../../app';
import { formatCount } from '../../../app/formatting';
import { sectionFormSchema } from '../../../app/plant/formSchemas';
import { useEditedObject } from '../../../app/plant/useEditedObject';
import { createSection, deleteSection, updateSection, type Section } from '../../../protocol/generated';
import { FormInputRow, RowGroup } from '../../components';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { PlantEditorFrame } from './PlantEditorFrame';
import { UnavailablePage } from './UnavailablePage';

interface SectionFormProps {
  readonly section: Section | undefined;
  readonly isDeviceNext: boolean;
  readonly onLoadLatest: () => void;
}

function describeDeletion(deviceCount: number): string {
  const devices =
    deviceCount > 0
      ? `This also deletes its ${formatCount(deviceCount, 'device')}, with their tags, and stops their alarms. `
      : '';
  return `${devices}Roles given on this section are removed. This can’t be undone.`;
}

function SectionForm({ section, isDeviceNext, onLoadLatest }: SectionFormProps): ReactElement {
  const navigation = useRootNavigation();
  const { id: siteId, name: siteName } = useSite();
  const deviceCount = useSiteState(
    (state) => state.tree?.devices.filter(({ sectionId }) => sectionId === section?.id).length ?? 0,
  );
  const form = useForm({
    resolver: zodResolver(sectionFormSchema),
    defaultValues: { name: section?.name ?? '' },
  });
  const purpose = 'A section is an area of the site. A person’s role can be limited to it.';

  return (
    <PlantEditorFrame
      objectName="Section"
      title={section ? 'Edit section' : 'New section'}
      subtitle={siteName}
      form={form}
      isNew={!section}
      sendRequest={(client, body) =>
        section
          ? updateSection({
              client,
              path: { sectionId: section.id },
              body: { ...body, version: section.version },
            })
          : createSection({ client, path: { siteId }, body })
      }
      onSaved={
        isDeviceNext ? ({ id }) => navigation.replace('DeviceEditor', { siteId, sectionId: id }) : undefined
      }
      onLoadLatest={onLoadLatest}
      deletion={
        section && {
          name: section.name,
          consequence: describeDeletion(deviceCount),
          sendRequest: (client) => deleteSection({ client, path: { sectionId: section.id } }),
          onDeleted: () => navigation.goBack(),
        }
      }
    >
      <RowGroup note={isDeviceNext ? `Start with the section that the device is in. ${purpose}` : purpose}>
        <FormInputRow control={form.control} name="name" label="Name" placeholder="e.g. Pump hall" />
      </RowGroup>
    </PlantEditorFrame>
  );
}

export function SectionEditorScreen({ route }: RootScreenProps<'SectionEditor'>): ReactElement {
  const { sectionId, isDeviceNext = false } = route.params;
  const site = useSite();
  const { original, loadLatest } = useEditedObject(useSection(sectionId));
  if (sectionId !== undefined && !original) return <UnavailablePage objectName="Section" cause="missing" />;
  if (!site.permissions.canConfigure || original?.permissions.canConfigure === false) {
    return <UnavailablePage objectName="Section" cause="notPermitted" />;
  }
  return (
    <SectionForm
      key={original?.version}
      section={original}
      isDeviceNext={isDeviceNext}
      onLoadLatest={loadLatest}
    />
  );
}
