import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useConnection, useDevice } from '../../../app';
import { getTagProfile } from '../../../app/plant/driverProfiles';
import { formatChangedTagCount } from '../../../app/plant/importTexts';
import { useTagImport, type TagImportFlow } from '../../../app/plant/useTagImport';
import type { Device, TagImport } from '../../../protocol/generated';
import {
  AppText,
  ErrorText,
  Fieldset,
  MessageView,
  PageFrame,
  RaisedButton,
  Row,
  RowGroup,
  showToast,
  Skeleton,
} from '../../components';
import { OfflineBanner } from '../../connection/OfflineBanner';
import { UnavailablePage } from '../../editors/plant/UnavailablePage';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { ImportPreview } from './ImportPreview';

function FileChoice({
  flow,
  device,
}: {
  readonly flow: TagImportFlow;
  readonly device: Device;
}): ReactElement {
  const chooseAction = { label: 'Choose a file', icon: FileUp, onPress: flow.chooseFile };
  return (
    <>
      {flow.failure === undefined ? (
        <MessageView
          kind="empty"
          icon={FileUp}
          title="Import a tag list"
          message="A CSV file from a spreadsheet, Kepware or TIA Portal. You see a preview before anything changes."
          action={chooseAction}
        />
      ) : (
        <MessageView
          kind="error"
          title="Couldn’t check this file"
          message={flow.failure}
          action={chooseAction}
          secondaryAction={flow.checkAgain && { label: 'Retry', onPress: flow.checkAgain }}
        />
      )}
      <RowGroup
        title="Example"
        note="A tag of the same name is updated and keeps its history. New tags start read-only. Up to 20,000 rows and 10 MB."
      >
        <Row>
          <AppText selectable variant="detail" color="text">
            {getTagProfile(device).importExample}
          </AppText>
        </Row>
      </RowGroup>
    </>
  );
}

function ImportFooter({
  flow,
  preview,
}: {
  readonly flow: TagImportFlow;
  readonly preview: TagImport;
}): ReactElement {
  if (preview.errorCount > 0) {
    return (
      <>
        <ErrorText hasIcon message="Nothing is imported until every error is fixed." />
        <RaisedButton label="Choose the corrected file" variant="secondary" onPress={flow.chooseFile} />
      </>
    );
  }
  const hasChanges = preview.createdCount + preview.updatedCount > 0;
  return (
    <>
      {flow.importFailure !== undefined && <ErrorText hasIcon message={flow.importFailure} />}
      <RaisedButton
        label={hasChanges ? `Import ${formatChangedTagCount(preview)}` : 'Nothing to change'}
        isBusy={flow.isImporting}
        isDisabled={!hasChanges}
        onPress={flow.startImport}
      />
    </>
  );
}

function TagImportPage({ device }: { readonly device: Device }): ReactElement {
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  const flow = useTagImport(device.id, (result) => {
    showToast(`${formatChangedTagCount(result)} imported`);
    if (navigation.isFocused()) navigation.goBack();
  });
  const { preview, isChecking } = flow;

  return (
    <Fieldset isDisabled={!isOnline}>
      <PageFrame
        title="Import tags"
        subtitle={device.name}
        onBack={() => navigation.goBack()}
        banner={<OfflineBanner />}
        isScrollable={!preview}
        footer={preview && <ImportFooter flow={flow} preview={preview} />}
      >
        {preview && (
          <ImportPreview flow={flow} preview={preview} isDisabled={!isOnline || flow.isImporting} />
        )}
        {isChecking && <Skeleton label="Checking the file" height={56} />}
        {!preview && !isChecking && <FileChoice flow={flow} device={device} />}
      </PageFrame>
    </Fieldset>
  );
}

export function TagImportScreen({ route }: RootScreenProps<'TagImport'>): ReactElement {
  const device = useDevice(route.params.deviceId);
  if (device?.permissions.canConfigure) return <TagImportPage device={device} />;
  return <UnavailablePage objectName="Device" cause={device ? 'notPermitted' : 'missing'} />;
}
