import { useState, type ReactElement } from 'react';

import { useSite, useWidgets } from '../../../app';
import { MessageView, PageFrame } from '../../components';
import { NotPermittedView } from '../../connection/NotPermittedView';
import type { RootScreenProps } from '../../navigation/routes';
import { WidgetForm } from './WidgetForm';

export function WidgetEditorScreen({ navigation, route }: RootScreenProps<'WidgetEditor'>): ReactElement {
  const { type, widgetId } = route.params;
  const { permissions } = useSite();
  const storedWidget = useWidgets().find(({ id }) => id === widgetId);
  // The form keeps the version that it opened with, so that the server detects a concurrent edit.
  const [widget, setWidget] = useState(storedWidget);
  const goBack = (): void => navigation.goBack();

  if (!permissions.canConfigure || (widgetId !== undefined && !widget)) {
    return (
      <PageFrame title="Edit widget" onBack={goBack}>
        {permissions.canConfigure ? (
          <MessageView
            kind="empty"
            title="This widget was deleted"
            action={{ label: 'Go back', onPress: goBack }}
          />
        ) : (
          <NotPermittedView message="Only an engineer of the whole site can edit its widgets." />
        )}
      </PageFrame>
    );
  }
  return (
    <WidgetForm
      key={widget?.version}
      type={widget?.type ?? type}
      widget={widget}
      onReload={() => setWidget(storedWidget)}
      onClose={goBack}
    />
  );
}
