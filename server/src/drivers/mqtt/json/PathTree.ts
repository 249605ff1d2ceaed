import { getOrCreate, isJsonObject } from '../../../runtime/collections.js';
import type { PathStep } from './jsonPath.js';

/** `entry` is what the path's last key filter selected, or the document if it has none. */
type MatchHandler<Target> = (target: Target, value: unknown, entry: unknown) => void;

/**
 * Matches many paths in one pass over a document. The traversal follows the document's members, so a message with
 * 100 of a topic's 10,000 tags costs 100 lookups.
 */
export class PathTree<Target> {
  private readonly targets: Target[] = [];
  private childrenByName: Map<string, PathTree<Target>> | undefined;
  private childrenByIndex: Map<number, PathTree<Target>> | undefined;
  private childrenByFilter: Map<string, Map<unknown, PathTree<Target>>> | undefined;

  addPath([step, ...remainingSteps]: readonly PathStep[], target: Target): void {
    if (step === undefined) this.targets.push(target);
    else this.getChild(step).addPath(remainingSteps, target);
  }

  visitMatches(value: unknown, entry: unknown, onMatch: MatchHandler<Target>): void {
    for (const target of this.targets) onMatch(target, value, entry);
    if (typeof value !== 'object' || value === null) return;

    if (this.childrenByName && isJsonObject(value)) {
      for (const name in value) this.childrenByName.get(name)?.visitMatches(value[name], entry, onMatch);
    }
    if (this.childrenByIndex && Array.isArray(value)) {
      for (const [index, element] of value.entries()) {
        this.childrenByIndex.get(index)?.visitMatches(element, entry, onMatch);
        this.childrenByIndex.get(index - value.length)?.visitMatches(element, entry, onMatch);
      }
    }
    if (this.childrenByFilter) {
      for (const element of Object.values(value).filter(isJsonObject)) {
        for (const name in element) {
          this.childrenByFilter.get(name)?.get(element[name])?.visitMatches(element, element, onMatch);
        }
      }
    }
  }

  private getChild(step: PathStep): PathTree<Target> {
    const createChild = (): PathTree<Target> => new PathTree();
    if (typeof step === 'string')
      return getOrCreate((this.childrenByName ??= new Map<string, PathTree<Target>>()), step, createChild);
    if (typeof step === 'number')
      return getOrCreate((this.childrenByIndex ??= new Map<number, PathTree<Target>>()), step, createChild);
    this.childrenByFilter ??= new Map();
    const childrenByKey = getOrCreate(
      this.childrenByFilter,
      step.keyName,
      () => new Map<unknown, PathTree<Target>>(),
    );
    return getOrCreate(childrenByKey, step.keyValue, createChild);
  }
}
