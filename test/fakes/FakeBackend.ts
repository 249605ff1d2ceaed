import {
  getCurrentUser,
  getDashboard,
  getSiteTree,
  getTreeChanges,
  listSites,
  refreshSession,
  signIn,
  signOut,
  type Dashboard,
  type Session,
  type Site,
  type Tag,
} from '../../src/protocol/generated';
import { createFakeData, filterBySite, type FakeData } from './fakeData';
import { createRefusal, FakeHttpServer } from './FakeHttpServer';
import { FakeSocketServer } from './FakeSocketServer';

export const FAKE_SERVER_ADDRESS = 'https://plant.example.com';
export const FAKE_PASSWORD = 'correct password';

/** The fake HTTP and socket servers, with the routes for sign-in and for loading a site. */
export class FakeBackend {
  readonly data: FakeData;
  readonly http = new FakeHttpServer();
  readonly socket: FakeSocketServer;
  private refreshToken: string | null = null;
  private issuedTokenCount = 0;

  constructor(data: Partial<FakeData> = {}) {
    this.data = createFakeData(data);
    this.socket = new FakeSocketServer(this.data);
    this.addSessionRoutes();
    this.addSiteRoutes();
  }

  issueSession(): Session {
    this.issuedTokenCount += 1;
    this.http.accessToken = `access-${this.issuedTokenCount}`;
    this.refreshToken = `refresh-${this.issuedTokenCount}`;
    return { accessToken: this.http.accessToken, refreshToken: this.refreshToken, user: this.data.user };
  }

  expireAccessToken(): void {
    this.http.accessToken = null;
  }

  expireSession(): void {
    this.expireAccessToken();
    this.refreshToken = null;
    this.socket.closeSockets();
  }

  private addSessionRoutes(): void {
    this.http.setHandler(signIn, ({ body }) => {
      if (body.email === this.data.user.email && body.password === FAKE_PASSWORD) return this.issueSession();
      throw createRefusal(401, 'wrongCredentials', 'The email or password is wrong.');
    });
    this.http.setHandler(refreshSession, ({ body }) => {
      if (body.refreshToken === this.refreshToken) return this.issueSession();
      throw createRefusal(401, 'sessionExpired', 'Your session has ended. Sign in again.');
    });
    this.http.setHandler(signOut, ({ body }) => {
      if (body.refreshToken === this.refreshToken) this.expireSession();
    });
    this.http.setHandler(getCurrentUser, () => this.data.user);
  }

  private addSiteRoutes(): void {
    const { data, http } = this;
    http.setHandler(listSites, () => ({ items: data.sites, nextCursor: null }));
    http.setHandler(getDashboard, ({ path }) => this.buildDashboard(this.requireSite(path.siteId)));
    http.setHandler(getSiteTree, ({ path }) => {
      const { id } = this.requireSite(path.siteId);
      return {
        version: 'version-1',
        sections: filterBySite(data.sections, id),
        devices: filterBySite(data.devices, id),
        tags: this.listTags(id),
      };
    });
    http.setHandler(getTreeChanges, ({ path }) => {
      this.requireSite(path.siteId);
      return { changes: null };
    });
  }

  private buildDashboard(site: Site): Dashboard {
    const { watchlistTagIds } = this.data;
    const widgets = filterBySite(this.data.widgets, site.id);
    const tagIds = new Set([...widgets.flatMap((widget) => widget.tagIds), ...watchlistTagIds]);
    return {
      site,
      widgets,
      watchlistTagIds,
      tags: this.listTags(site.id).filter(({ id }) => tagIds.has(id)),
    };
  }

  private listTags(siteId: string): Tag[] {
    return filterBySite(this.data.tags, siteId).map((tag) => ({
      ...tag,
      latestReading: this.data.readings.find(({ tagId }) => tagId === tag.id) ?? tag.latestReading,
    }));
  }

  private requireSite(siteId: string): Site {
    const site = this.data.sites.find(({ id }) => id === siteId);
    if (!site)
      throw createRefusal(404, 'notFound', 'This site doesn’t exist, or you don’t have access to it.');
    return site;
  }
}
