import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { moveWidget, updateWidget } from '../../../../src/protocol/generated';
import { buildSite, buildWidget, OPERATOR_PERMISSIONS } from '../../../fakes/builders';
import { FakeBackend } from '../../../fakes/FakeBackend';
import { createRefusal } from '../../../fakes/FakeHttpServer';
import { renderApp } from '../../../support/renderApp';
import { pressButton } from '../../../support/userActions';

describe('Edit dashboard', () => {
  const route = { name: 'DashboardEditor', params: { siteId: 'site-1' } } as const;
  const createBackend = () =>
    new FakeBackend({ widgets: [buildWidget({ title: 'A' }), buildWidget({ id: 'widget-2', title: 'B' })] });

  // Reanimated observes the scroll view by its native tag, and React Native's mock has none.
  beforeAll(() => jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1));

  test('restores the order and gives the reason when a move is refused', async () => {
    const { backend } = await renderApp({ backend: createBackend(), route });
    backend.http.setHandler(moveWidget, () => {
      throw createRefusal(409, 'versionConflict', 'Someone else changed this dashboard.');
    });

    await pressButton('Move B');
    await pressButton('Move earlier');

    expect(screen.getByText('Someone else changed this dashboard.')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Move [AB]$/ })[0]).toHaveAccessibleName('Move A');
  });

  test('disables every edit while offline', async () => {
    const { adapters } = await renderApp({ backend: createBackend(), route });

    act(() => adapters.network.setConnected(false));

    for (const name of ['Move A', 'Edit A', 'Delete A', 'KPI number'])
      expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('is not available to an operator', async () => {
    await renderApp({
      backend: new FakeBackend({ sites: [buildSite({ permissions: OPERATOR_PERMISSIONS })] }),
      route,
    });

    expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
  });
});

describe('the widget editor', () => {
  async function renderEditedWidget() {
    const route = {
      name: 'WidgetEditor',
      params: { siteId: 'site-1', type: 'kpi', widgetId: 'widget-1' },
    } as const;
    const app = await renderApp({ backend: new FakeBackend({ widgets: [buildWidget()] }), route });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Discharge');
    return app;
  }

  test('disables Save when the edit is undone', async () => {
    await renderEditedWidget();

    fireEvent.changeText(screen.getByLabelText('Title'), buildWidget().title);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('asks before it discards an edit', async () => {
    await renderEditedWidget();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes after the user confirms the discard', async () => {
    await renderEditedWidget();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('closes without a question after a save', async () => {
    const { backend } = await renderEditedWidget();
    backend.http.setHandler(updateWidget, () => buildWidget());

    await pressButton('Save');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('shows a field error from the server and keeps the typed text', async () => {
    const { backend } = await renderEditedWidget();
    backend.http.setHandler(updateWidget, () => {
      throw createRefusal(400, 'invalid', 'Not valid.', { tagIds: 'Choose a tag of this site.' });
    });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a tag of this site.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Discharge');
  });
});
