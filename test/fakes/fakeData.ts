import type {
  Alarm,
  Command,
  Device,
  LiveReading,
  Section,
  Site,
  Tag,
  User,
  Widget,
} from '../../src/protocol/generated';
import { buildDevice, buildSection, buildSite, buildTag, buildUser } from './builders';

/** The state that the fake HTTP and socket servers share. A test may change it at any time. */
export interface FakeData {
  user: User;
  sites: Site[];
  sections: Section[];
  devices: Device[];
  tags: Tag[];
  widgets: Widget[];
  watchlistTagIds: string[];
  readings: LiveReading[];
  alarms: Alarm[];
  commands: Command[];
}

export function createFakeData(overrides: Partial<FakeData> = {}): FakeData {
  return {
    user: buildUser(),
    sites: [buildSite()],
    sections: [buildSection()],
    devices: [buildDevice()],
    tags: [buildTag()],
    widgets: [],
    watchlistTagIds: [],
    readings: [],
    alarms: [],
    commands: [],
    ...overrides,
  };
}

export function filterBySite<Item extends { siteId: string }>(
  items: readonly Item[],
  siteId: string,
): Item[] {
  return items.filter((item) => item.siteId === siteId);
}
