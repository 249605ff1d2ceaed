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

/** The monitored rules, by their owner (a tag, or a device for its offline alarm) and by the tags that they read. */
export class RuleIndex {
  private readonly rulesByOwnerId = new Map<string, readonly MonitoredRule[]>();
  private readonly rulesByTagKey = new Map<number, readonly MonitoredRule[]>();

  listTagRules(tagKey: number): readonly MonitoredRule[] {
    return this.rulesByTagKey.get(tagKey) ?? NO_RULES;
  }

  listOwnerRules(ownerId: string): readonly MonitoredRule[] {
    return this.rulesByOwnerId.get(ownerId) ?? NO_RULES;
  }

  listRules(): MonitoredRule[] {
    return [...this.rulesByOwnerId.values()].flat();
  }

  addOwnerRules(ownerId: string, rules: readonly MonitoredRule[]): void {
    if (rules.length > 0) this.rulesByOwnerId.set(ownerId, rules);
    for (const rule of rules) {
      for (const { key } of rule.condition.inputTags)
        this.rulesByTagKey.set(key, [...this.listTagRules(key), rule]);
    }
  }

  /** Gives the removed rules. */
  removeOwnerRules(ownerId: string): readonly MonitoredRule[] {
    const rules = this.listOwnerRules(ownerId);
    this.rulesByOwnerId.delete(ownerId);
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
