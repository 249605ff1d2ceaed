import type { ReactElement } from 'react';
import { MessageView } from '../components';
import { useRootNavigation } from '../navigation/routes';

interface NotPermittedViewProps {
  readonly title?: string;
  readonly message?: string;
}

/** The not-permitted state of a screen, with the way back. */
export function NotPermittedView(texts: NotPermittedViewProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <MessageView
      kind="notPermitted"
      {...texts}
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
