import { describe, expect, test } from 'vitest';
import { arrangeDashboard, createFlowInput, createKpiInput } from './dashboardFixtures.js';

describe('creating a widget', () => {
  test('appends it to the dashboard', async () => {
    const { tag, createWidget, getDashboard } = await arrangeDashboard();
    await createWidget(createKpiInput(tag, 'First'));

    await createWidget(createKpiInput(tag, 'Second'));

    expect((await getDashboard()).widgets).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
  });

  test('derives the tags of a flow from its stages', async () => {
    const { tag, createWidget } = await arrangeDashboard();

    const widget = await createWidget({ ...createFlowInput(tag, tag), tagIds: [] });

    expect(widget.tagIds).toEqual([tag.id]);
  });

  test('notifies the phones on the site', async () => {
    const { site, engineer, createWidget } = await arrangeDashboard();
    const socket = await engineer.connectSocket();
    await socket.subscribeToSite(site.id);

    await createWidget();

    expect(await socket.waitForMessage('configuration.changed')).toMatchObject({ siteId: site.id });
  });

  test('refuses a tag of another site', async () => {
    const { server, postWidget } = await arrangeDashboard();
    const otherPlant = await server.createPlant();

    const response = await postWidget(createKpiInput(otherPlant.tag));

    expect(response.body.fieldErrors).toEqual({ tagIds: 'Choose a tag of this site.' });
  });

  test('refuses a lamp on a number', async () => {
    const { tag, postWidget } = await arrangeDashboard();

    const response = await postWidget({ ...createKpiInput(tag), type: 'lamp' });

    expect(response.body.fieldErrors).toEqual({ tagIds: 'Choose an on/off tag.' });
  });

  test('names the flow symbol whose tag has the wrong data type', async () => {
    const { server, device, tag, postWidget } = await arrangeDashboard();
    const boolTag = await server.createTag(device, { name: 'Pump', dataType: 'bool' });

    const response = await postWidget(createFlowInput(tag, boolTag));

    expect(response.body.fieldErrors).toEqual({
      'stages.1.symbols.0.tagId': 'Choose a tag that holds a number.',
    });
  });

  test('refuses a flow without stages', async () => {
    const { postWidget } = await arrangeDashboard();

    const response = await postWidget(createFlowInput());

    expect(response.body.fieldErrors).toEqual({ stages: 'Add at least one stage.' });
  });

  test('refuses an engineer of one section', async () => {
    const { server, site, section, tag } = await arrangeDashboard();
    const sectionEngineer = await server.createUserWithRole('engineer', section);

    const response = await sectionEngineer.api.post(`/sites/${site.id}/widgets`).send(createKpiInput(tag));

    expect(response.status).toBe(403);
  });

  test('accepts one of three concurrent requests for the 200th widget', async () => {
    const { server, site, tag, postWidget } = await arrangeDashboard();
    const rows = Array.from({ length: 199 }, (_, position) => ({
      siteId: site.id,
      type: 'kpi' as const,
      title: 'KPI',
      tagIds: [tag.id],
      position,
    }));
    await server.services.database.insertInto('widgets').values(rows).execute();

    const responses = await Promise.all([1, 2, 3].map(() => postWidget(createKpiInput(tag))));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });
});

describe('editing a widget', () => {
  test('audits the values before and after', async () => {
    const { engineer, createWidget, listAuditEntries } = await arrangeDashboard();
    const widget = await createWidget();

    await engineer.api
      .put(`/widgets/${widget.id}`)
      .send({ ...widget, title: 'Discharge' })
      .expect(200);

    expect(await listAuditEntries()).toMatchObject([
      { action: 'widget.created' },
      { action: 'widget.updated', before: { title: 'Outlet pressure' }, after: { title: 'Discharge' } },
    ]);
  });

  test('refuses the second of two edits of one version', async () => {
    const { engineer, createWidget } = await arrangeDashboard();
    const widget = await createWidget();

    const responses = await Promise.all(
      ['A', 'B'].map((title) => engineer.api.put(`/widgets/${widget.id}`).send({ ...widget, title })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('moving a widget', () => {
  test('shifts the widgets between the two indexes', async () => {
    const { engineer, tag, createWidget, getDashboard } = await arrangeDashboard();
    const widget = await createWidget(createKpiInput(tag, 'A'));
    await createWidget(createKpiInput(tag, 'B'));
    await createWidget(createKpiInput(tag, 'C'));

    await engineer.api.post(`/widgets/${widget.id}/move`).send({ fromIndex: 0, toIndex: 2 }).expect(200);

    expect((await getDashboard()).widgets).toMatchObject([{ title: 'B' }, { title: 'C' }, { title: 'A' }]);
  });

  test('refuses an outdated fromIndex', async () => {
    const { engineer, createWidget } = await arrangeDashboard();
    const widget = await createWidget();
    await createWidget();

    const response = await engineer.api.post(`/widgets/${widget.id}/move`).send({ fromIndex: 1, toIndex: 0 });

    expect(response.status).toBe(409);
  });
});

describe('deleting a widget', () => {
  test('removes it from the dashboard', async () => {
    const { engineer, createWidget, getDashboard } = await arrangeDashboard();
    const widget = await createWidget();

    await engineer.api.delete(`/widgets/${widget.id}`).expect(204);

    expect((await getDashboard()).widgets).toEqual([]);
  });

  test('returns 404 for a widget of a hidden section', async () => {
    const { server, section, createWidget, createTagInOtherSection } = await arrangeDashboard();
    const widget = await createWidget(createKpiInput(await createTagInOtherSection()));
    const operator = await server.createUserWithRole('operator', section);

    const response = await operator.api.delete(`/widgets/${widget.id}`);

    expect(response.status).toBe(404);
  });
});

describe('reading the dashboard', () => {
  test('omits widgets that use a tag of a hidden section', async () => {
    const { server, section, tag, createWidget, getDashboard, createTagInOtherSection } =
      await arrangeDashboard();
    await createWidget(createFlowInput(tag, await createTagInOtherSection()));
    await createWidget();
    const operator = await server.createUserWithRole('operator', section);

    const dashboard = await getDashboard(operator);

    expect(dashboard).toMatchObject({ widgets: [{ type: 'kpi' }], tags: [{ id: tag.id }] });
  });

  test('omits the widget of an archived tag', async () => {
    const { tag, createWidget, getDashboard, archiveTag } = await arrangeDashboard();
    await createWidget();

    await archiveTag(tag);

    expect((await getDashboard()).widgets).toEqual([]);
  });

  test('keeps the rest of a flow when one of its tags is archived', async () => {
    const { server, device, tag, createWidget, getDashboard, archiveTag } = await arrangeDashboard();
    const levelTag = await server.createTag(device, { name: 'Level' });
    await createWidget(createFlowInput(tag, levelTag));

    await archiveTag(tag);

    expect((await getDashboard()).widgets).toMatchObject([
      { tagIds: [levelTag.id], stages: [{ symbols: [{ label: 'Level' }] }] },
    ]);
  });
});

describe('building a dashboard', () => {
  test('adds a KPI for a number and a lamp for a bool', async () => {
    const { server, site, device, engineer } = await arrangeDashboard();
    await server.createTag(device, { name: 'Pump', dataType: 'bool' });

    const response = await engineer.api.post(`/sites/${site.id}/dashboard/build`).expect(201);

    expect(response.body.items).toMatchObject([
      { type: 'kpi', title: 'Outlet pressure' },
      { type: 'lamp', title: 'Pump' },
    ]);
  });

  test('prefers a tag with limits when there are over 24', async () => {
    const { server, site, device, engineer } = await arrangeDashboard();
    await server.createTags(
      device,
      Array.from({ length: 30 }, (_, index) => ({ name: `Spare ${index}` })),
    );
    await server.createTag(device, { name: 'Turbidity', thresholds: [{ level: 'H', limit: 1 }] });

    const response = await engineer.api.post(`/sites/${site.id}/dashboard/build`).expect(201);

    expect(response.body.items).toHaveLength(24);
    expect(response.body.items.at(-1).title).toBe('Turbidity');
  });

  test('qualifies duplicate tag names with their device', async () => {
    const { server, site, section, engineer } = await arrangeDashboard();
    await server.createTag(
      await server.createDevice(section, { name: 'Standby PLC', address: 'Standby gateway' }),
    );

    const response = await engineer.api.post(`/sites/${site.id}/dashboard/build`).expect(201);

    expect(response.body.items).toMatchObject([
      { title: 'Pump PLC · Outlet pressure' },
      { title: 'Standby PLC · Outlet pressure' },
    ]);
  });

  test('refuses a dashboard that has widgets', async () => {
    const { site, engineer, createWidget } = await arrangeDashboard();
    await createWidget();

    const response = await engineer.api.post(`/sites/${site.id}/dashboard/build`);

    expect(response.status).toBe(409);
  });
});
