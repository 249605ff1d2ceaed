import type { ReactElement } from 'react';
import { MessageView, PageFrame } from '../../components';
import { useRootNavigation } from '../../navigation/routes';

interface UnavailablePageProps {
  readonly objectName: 'Site' | 'Section' | 'Device' | 'Tag';
  readonly cause: 'missing' | 'notPermitted';
}

/** Replaces a plant screen whose object is gone, or which the user may not use. */
export function UnavailablePage({ objectName, cause }: UnavailablePageProps): ReactElement {
  const navigation = useRootNavigation();
  const backAction = { label: 'Go back', onPress: () => navigation.goBack() };
  return (
    <PageFrame title={objectName} onBack={() => navigation.goBack()}>
      {cause === 'missing' ? (
        <MessageView
          kind="notPermitted"
          title={`This ${objectName.toLowerCase()} isn’t available`}
          message="It was deleted, or your access to it was removed."
          action={backAction}
        />
      ) : (
        <MessageView
          kind="notPermitted"
          message="Changing this needs the engineer role. Ask a manager of this site."
          action={backAction}
        />
      )}
    </PageFrame>
  );
}
