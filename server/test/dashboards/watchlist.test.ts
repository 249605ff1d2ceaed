import { describe, expect, test } from 'vitest';
import { arrangeDashboard } from './dashboardFixtures.js';

describe('watchlist', () => {
  test('lists a tag once after it is added twice', async () => {
    const { engineer, tag, getDashboard } = await arrangeDashboard();
    await engineer.api.put(`/me/watchlist/${tag.id}`).expect(204);

    await engineer.api.put(`/me/watchlist/${tag.id}`).expect(204);

    expect((await getDashboard()).watchlistTagIds).toEqual([tag.id]);
  });

  test('removes a tag for the requesting user only', async () => {
    const { server, site, engineer, tag, getDashboard } = await arrangeDashboard();
    const manager = await server.createUserWithRole('manager', site);
    for (const user of [engineer, manager]) await user.api.put(`/me/watchlist/${tag.id}`).expect(204);

    await engineer.api.delete(`/me/watchlist/${tag.id}`).expect(204);

    expect((await getDashboard(engineer)).watchlistTagIds).toEqual([]);
    expect((await getDashboard(manager)).watchlistTagIds).toEqual([tag.id]);
  });

  test('refuses a tag of a hidden section', async () => {
    const { server, section, createTagInOtherSection } = await arrangeDashboard();
    const hiddenTag = await createTagInOtherSection();
    const operator = await server.createUserWithRole('operator', section);

    const response = await operator.api.put(`/me/watchlist/${hiddenTag.id}`);

    expect(response.status).toBe(404);
  });

  test('omits an archived tag', async () => {
    const { engineer, tag, getDashboard, archiveTag } = await arrangeDashboard();
    await engineer.api.put(`/me/watchlist/${tag.id}`).expect(204);

    await archiveTag(tag);

    expect((await getDashboard()).watchlistTagIds).toEqual([]);
  });

  test('refuses the 201st tag of a site', async () => {
    const { server, device, engineer, tag } = await arrangeDashboard();
    const tags = await server.createTags(
      device,
      Array.from({ length: 200 }, (_, index) => ({ name: `Tag ${index}` })),
    );
    const entries = tags.map(({ id }) => ({ userId: engineer.id, tagId: id }));
    await server.services.database.insertInto('watchlistEntries').values(entries).execute();

    const response = await engineer.api.put(`/me/watchlist/${tag.id}`);

    expect(response.body.code).toBe('limitReached');
  });
});
