import type { CancelTimer } from '../runtime/clock.js';
import type { Condition } from './conditions.js';

/** A rule under evaluation. */
export interface MonitoredRule {
  readonly sourceKey: string;
  readonly condition: Condition;
  /** Ahead of the database by the queued transitions. */
  isRaised: boolean;
  /** Set while the condition is violated and its delay has not passed. */
  delay: { readonly startTimeMs: number; cancelTimer: CancelTimer | undefined } | undefined;
}

const NO_RULES: readonly MonitoredRule[] = [];

/** The monitored rules, by the device that owns them and by the tags that they read. */
export class RuleIndex {
  private readonly rulesByDeviceId = new Map<string, readonly MonitoredRule[]>();
  private readonly rulesByTagKey = new Map<number, readonly MonitoredRule[]>();

  listTagRules(tagKey: number): readonly MonitoredRule[] {
    return this.rulesByTagKey.get(tagKey) ?? NO_RULES;
  }

  listDeviceRules(deviceId: string): readonly MonitoredRule[] {
    return this.rulesByDeviceId.get(deviceId) ?? NO_RULES;
  }

  listRules(): MonitoredRule[] {
    return [...this.rulesByDeviceId.values()].flat();
  }

  /** `deviceIds`, and the devices with a rule that reads one of their tags. */
  listAffectedDeviceIds(deviceIds: readonly string[]): Set<string> {
    const changedIds = new Set(deviceIds);
    const dependentRules = this.listRules().filter(({ condition }) =>
      condition.inputTags.some((tag) => changedIds.has(tag.deviceId)),
    );
    return new Set([...deviceIds, ...dependentRules.map(({ condition }) => condition.source.deviceId)]);
  }

  addDeviceRules(deviceId: string, rules: readonly MonitoredRule[]): void {
    this.rulesByDeviceId.set(deviceId, rules);
    for (const rule of rules) {
      for (const { key } of rule.condition.inputTags)
        this.rulesByTagKey.set(key, [...this.listTagRules(key), rule]);
    }
  }

  /** Gives the removed rules. */
  removeDeviceRules(deviceId: string): readonly MonitoredRule[] {
    const rules = this.listDeviceRules(deviceId);
    this.rulesByDeviceId.delete(deviceId);
    for (const rule of rules) {
      for (const { key } of rule.condition.inputTags) {
        this.rulesByTagKey.set(
          key,
          this.listTagRules(key).filter((other) => other !== rule),
        );
      }
    }
    return rules;
  }
}
