import { randomUUID } from 'node:crypto';
import type { CatalogTag } from '../plant/catalogTypes.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';
import type { Clock } from '../runtime/clock.js';
import type { ServerEventPayloads, ServerEvents } from '../serverEvents.js';
import type { DeviceStatuses } from '../telemetry/DeviceStatuses.js';
import type { Reading } from '../telemetry/reading.js';
import type { Telemetry } from '../telemetry/Telemetry.js';
import { type AlarmSource, getSourceKey } from './alarmRecord.js';
import type { AlarmStore } from './AlarmStore.js';
import { PULSE_RESET_SUMMARY } from './alarmSummaries.js';
import {
  type Condition,
  createCommunicationConditions,
  createTagConditions,
  createTagSource,
} from './conditions.js';
import { type MonitoredRule, RuleIndex } from './RuleIndex.js';
import type { AlarmDetails, Transition } from './transitions.js';

const EDIT_REASON = 'The alarm rule was changed';

export interface AlarmMonitorDependencies {
  catalog: PlantCatalog;
  telemetry: Telemetry;
  deviceStatuses: DeviceStatuses;
  clock: Clock;
  events: ServerEvents;
}

/** Evaluates every rule in memory, and submits the resulting transitions to the store. */
export class AlarmMonitor {
  private readonly rules = new RuleIndex();
  /** By source key. These alarms are raised from outside, so they have no rule. */
  private readonly pulseResetSources = new Map<string, AlarmSource>();
  private transitions: Transition[] = [];
  private removeListeners: (() => void)[] = [];

  constructor(
    private readonly store: AlarmStore,
    private readonly dependencies: AlarmMonitorDependencies,
  ) {}

  /** The store must have started. */
  start(): void {
    const { catalog, events } = this.dependencies;
    for (const { id } of catalog.listDevices().flatMap((device) => [device, ...device.tags]))
      this.rebuildRules(id);
    this.restoreRaisedState();
    // A restored reading may be within its rule's delay, and the next one hours away.
    this.evaluateRules(this.rules.listRules());
    this.removeListeners = [
      events.on('liveReadings', (readings) => this.evaluateReadings(readings)),
      events.on('deviceStatusChanged', ({ device }) =>
        this.evaluateRules(this.rules.listOwnerRules(device.id)),
      ),
      events.on('catalogChanged', (change) => this.applyCatalogChange(change)),
    ];
  }

  stop(): void {
    for (const removeListener of this.removeListeners) removeListener();
    for (const rule of this.rules.listRules()) this.resetDelay(rule);
  }

  raisePulseResetAlarm(tag: CatalogTag): void {
    const source = createTagSource(tag, 'pulseReset');
    if (this.pulseResetSources.has(getSourceKey(source))) return;
    this.pulseResetSources.set(getSourceKey(source), source);
    const details = {
      sourceName: tag.name,
      unit: tag.unit,
      value: null,
      limit: null,
      summary: PULSE_RESET_SUMMARY,
    };
    this.addRaise(source, { ...details, severity: 'critical' });
    this.submitTransitions();
  }

  clearPulseResetAlarm(tag: CatalogTag): void {
    const sourceKey = getSourceKey(createTagSource(tag, 'pulseReset'));
    if (this.pulseResetSources.delete(sourceKey)) this.addClearance(sourceKey, null);
    this.submitTransitions();
  }

  private restoreRaisedState(): void {
    const rulesBySourceKey = new Map(this.rules.listRules().map((rule) => [rule.sourceKey, rule]));
    for (const record of this.store.openAlarms.listRecords().filter(({ clearedAt }) => !clearedAt)) {
      const sourceKey = getSourceKey(record);
      const rule = rulesBySourceKey.get(sourceKey);
      if (rule) rule.isRaised = true;
      else if (record.kind === 'pulseReset') this.pulseResetSources.set(sourceKey, record);
      else this.addClearance(sourceKey, this.describeRemoval(record));
    }
    this.clearRemovedPulseResetAlarms();
  }

  /** The hot path. It allocates nothing unless a rule changes state. */
  private evaluateReadings(readings: readonly Reading[]): void {
    for (const reading of readings) {
      for (const rule of this.rules.listTagRules(reading.tag.key)) {
        rule.condition.recordReading?.(reading);
        // With a full queue an alarm stays raised, so each rule adds at most one more transition and none is missed.
        if (rule.isRaised && this.store.isQueueFull()) continue;
        this.evaluateRule(rule, reading.receivedAtMs, null);
      }
      this.submitTransitions();
    }
  }

  private evaluateRules(rules: readonly MonitoredRule[], clearReason: string | null = null): void {
    const nowMs = this.dependencies.clock.getTimeMs();
    for (const rule of rules) this.evaluateRule(rule, nowMs, clearReason);
    this.submitTransitions();
  }

  private evaluateRule(rule: MonitoredRule, nowMs: number, clearReason: string | null): void {
    const { condition } = rule;
    const isViolated = condition.isViolated(rule.isRaised, nowMs);
    if (isViolated === undefined) return;
    if (isViolated && (rule.isRaised || !this.hasDelayPassed(rule, nowMs))) return;

    this.resetDelay(rule);
    if (isViolated) this.addRaise(condition.source, condition.describeViolation());
    else if (rule.isRaised) this.addClearance(rule.sourceKey, clearReason);
    rule.isRaised = isViolated;
  }

  /** Starts the delay if necessary. Its timer raises the alarm of a tag that sends no further reading. */
  private hasDelayPassed(rule: MonitoredRule, nowMs: number): boolean {
    const delay = (rule.delay ??= { startTimeMs: nowMs, cancelTimer: undefined });
    const remainingMs = delay.startTimeMs + rule.condition.delayMs - nowMs;
    if (remainingMs <= 0) return true;
    delay.cancelTimer ??= this.dependencies.clock.setTimer(remainingMs, () => this.handleDelayTimer(rule));
    return false;
  }

  /** Evaluates the tag's other rules too, so that H and HH with equal delays give one notification. */
  private handleDelayTimer(rule: MonitoredRule): void {
    if (rule.delay) rule.delay.cancelTimer = undefined;
    const [tag] = rule.condition.inputTags;
    this.evaluateRules(tag ? this.rules.listTagRules(tag.key) : [rule]);
  }

  private resetDelay(rule: MonitoredRule): void {
    rule.delay?.cancelTimer?.();
    rule.delay = undefined;
  }

  private applyCatalogChange({ siteId, deviceIds, tagIds }: ServerEventPayloads['catalogChanged']): void {
    const ownerIds = [...new Set([...deviceIds, ...tagIds, ...this.listDependentTagIds(siteId, tagIds)])];
    for (const ownerId of ownerIds) this.rebuildRules(ownerId);
    this.clearRemovedPulseResetAlarms();
    this.evaluateRules(
      ownerIds.flatMap((ownerId) => this.rules.listOwnerRules(ownerId)),
      EDIT_REASON,
    );
  }

  /** The tags whose deviation rule names one of `setpointTagIds`. Such a rule may be missing from the index. */
  private listDependentTagIds(siteId: string, setpointTagIds: readonly string[]): string[] {
    const idSet = new Set(setpointTagIds);
    const isDependent = ({ alarmRule }: CatalogTag): boolean =>
      alarmRule?.kind === 'deviation' && idSet.has(alarmRule.setpointTagId);
    const devices =
      this.dependencies.catalog.getSite(siteId)?.sections.flatMap((section) => section.devices) ?? [];
    return devices.flatMap((device) => device.tags.filter(isDependent)).map(({ id }) => id);
  }

  /** `ownerId` is a tag's or a device's id. */
  private rebuildRules(ownerId: string): void {
    const previousRules = new Map(this.rules.removeOwnerRules(ownerId).map((rule) => [rule.sourceKey, rule]));
    const rules = this.createConditions(ownerId).map((condition): MonitoredRule => {
      const sourceKey = getSourceKey(condition.source);
      const previous = previousRules.get(sourceKey);
      previousRules.delete(sourceKey);
      previous?.delay?.cancelTimer?.();
      const delay = previous?.delay && { startTimeMs: previous.delay.startTimeMs, cancelTimer: undefined };
      return { sourceKey, condition, isRaised: previous?.isRaised ?? false, delay };
    });
    this.rules.addOwnerRules(ownerId, rules);

    for (const removed of previousRules.values()) {
      this.resetDelay(removed);
      if (removed.isRaised)
        this.addClearance(removed.sourceKey, this.describeRemoval(removed.condition.source));
    }
  }

  private createConditions(ownerId: string): Condition[] {
    const { catalog, deviceStatuses, telemetry } = this.dependencies;
    const device = catalog.getDevice(ownerId);
    if (device) return createCommunicationConditions(device, () => deviceStatuses.getStatus(ownerId));
    const ownerTag = catalog.getTag(ownerId);
    const conditions = ownerTag ? createTagConditions(ownerTag, (tagId) => catalog.getTag(tagId)) : [];
    for (const condition of conditions) {
      for (const reading of condition.inputTags.flatMap((tag) => telemetry.getLatestReading(tag) ?? [])) {
        condition.recordReading?.(reading);
      }
    }
    return conditions;
  }

  private clearRemovedPulseResetAlarms(): void {
    for (const [sourceKey, source] of this.pulseResetSources) {
      if (source.tagId && this.dependencies.catalog.getTag(source.tagId)) continue;
      this.pulseResetSources.delete(sourceKey);
      this.addClearance(sourceKey, this.describeRemoval(source));
    }
    this.submitTransitions();
  }

  private describeRemoval({ deviceId, tagId, kind }: AlarmSource): string {
    const { catalog } = this.dependencies;
    if (!catalog.getDevice(deviceId)) return 'The device was deleted';
    if (tagId && !catalog.getTag(tagId)) return 'The tag was deleted';
    return kind === 'limit' ? 'The threshold was removed' : 'The alarm rule was removed';
  }

  private addRaise(source: AlarmSource, details: AlarmDetails): void {
    const { catalog, clock } = this.dependencies;
    const sectionName = catalog.getSection(source.sectionId)?.name ?? '';
    const alarm = {
      ...source,
      ...details,
      id: randomUUID(),
      sectionName,
      raisedAt: new Date(clock.getTimeMs()),
    };
    this.transitions.push({ type: 'raise', alarm });
  }

  private addClearance(sourceKey: string, reason: string | null): void {
    const clearedAt = new Date(this.dependencies.clock.getTimeMs());
    this.transitions.push({ type: 'clear', sourceKey, clearedAt, reason });
  }

  private submitTransitions(): void {
    if (this.transitions.length === 0) return;
    this.store.submitTransitions(this.transitions);
    this.transitions = [];
  }
}
