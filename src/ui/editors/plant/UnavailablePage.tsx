import type { ReactElement } from 'react';
import { PageFrame } from '../../components';
import { NotPermittedView } from '../../connection/NotPermittedView';
import { useRootNavigation } from '../../navigation/routes';

interface UnavailablePageProps {
  readonly objectName: 'Site' | 'Section' | 'Device' | 'Tag';
  readonly cause: 'missing' | 'notPermitted';
}

/** Replaces a plant screen whose object is gone, or which the user may not use. */
export function UnavailablePage({ objectName, cause }: UnavailablePageProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <PageFrame title={objectName} onBack={() => navigation.goBack()}>
      {cause === 'missing' ? (
        <NotPermittedView
          title={`This ${objectName.toLowerCase()} isn’t available`}
          message="It was deleted, or your access to it was removed."
        />
      ) : (
        <NotPermittedView message="Changing this needs the engineer role. Ask a manager of this site." />
      )}
    </PageFrame>
  );
}
