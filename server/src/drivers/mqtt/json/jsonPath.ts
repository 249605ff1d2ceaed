import { jsonpath, JSONPathEnvironment, type JSONPathQuery, type JSONValue } from 'json-p3';
import { isJsonObject } from '../../../runtime/collections.js';

const { selectors, expressions } = jsonpath;

const MAX_DESCENT_DEPTH = 16;

/** `[?@.keyName=='keyValue']` */
interface KeyFilter {
  readonly keyName: string;
  readonly keyValue: string | number;
}

/** A member name, an array index or a key filter. */
export type PathStep = string | number | KeyFilter;

export interface CompiledPath {
  readonly query: JSONPathQuery;
  /** Set if the path is a plain sequence of steps, which can be followed without a search. */
  readonly steps: readonly PathStep[] | undefined;
}

const environment = new JSONPathEnvironment({ maxRecursionDepth: MAX_DESCENT_DEPTH });

/** The library does not export its segment classes. */
function isDescendantSegment(segment: jsonpath.JSONPathSegment): boolean {
  return segment.toString().startsWith('..');
}

/** Excludes functions, whose regular expressions can backtrack without end, and searches within a search. */
function isBoundedExpression(expression: jsonpath.expressions.FilterExpression): boolean {
  if (expression instanceof expressions.LogicalExpression) return isBoundedExpression(expression.expression);
  if (expression instanceof expressions.PrefixExpression) return isBoundedExpression(expression.right);
  if (expression instanceof expressions.InfixExpression) {
    return isBoundedExpression(expression.left) && isBoundedExpression(expression.right);
  }
  if (expression instanceof expressions.RelativeQuery) return expression.path.singularQuery();
  return expression instanceof expressions.FilterExpressionLiteral;
}

function findCostProblem({ segments }: JSONPathQuery): string | undefined {
  if (segments.filter(isDescendantSegment).length > 1) return 'Use .. at most once in a path.';
  for (const [selector, secondSelector] of segments.map((segment) => segment.selectors)) {
    if (secondSelector) return 'Select one field in each pair of brackets.';
    if (selector instanceof selectors.FilterSelector && !isBoundedExpression(selector.expression)) {
      return "A filter can only compare an entry’s own fields, as in [?@.id=='Flow'].";
    }
  }
  return undefined;
}

function convertToKeyFilter(expression: jsonpath.expressions.FilterExpression): KeyFilter | undefined {
  if (expression instanceof expressions.LogicalExpression) return convertToKeyFilter(expression.expression);
  if (!(expression instanceof expressions.InfixExpression) || expression.operator !== '==') return undefined;
  const { left, right } = expression;
  const isLiteral = right instanceof expressions.StringLiteral || right instanceof expressions.NumberLiteral;
  if (!(left instanceof expressions.RelativeQuery) || !isLiteral) return undefined;
  const [keyName] = left.path.segments.map(convertToStep);
  const isOneMember = typeof keyName === 'string' && left.path.segments.length === 1;
  return isOneMember ? { keyName, keyValue: right.value } : undefined;
}

function convertToStep(segment: jsonpath.JSONPathSegment): PathStep | undefined {
  const [selector] = segment.selectors;
  if (isDescendantSegment(segment)) return undefined;
  if (selector instanceof selectors.NameSelector) return selector.name;
  if (selector instanceof selectors.IndexSelector) return selector.index;
  return selector instanceof selectors.FilterSelector ? convertToKeyFilter(selector.expression) : undefined;
}

/** A sentence for the user if `path` is not RFC 9535 JSONPath, or could cost more than a pass over the message. */
export function findPathProblem(path: string): string | undefined {
  try {
    return findCostProblem(environment.compile(path));
  } catch {
    return "Enter a JSONPath, such as $.pressure or $['switch:0'].apower.";
  }
}

/** `path` must have passed `findPathProblem`. */
export function compilePath(path: string): CompiledPath {
  const query = environment.compile(path);
  const steps = query.segments.map(convertToStep);
  return { query, steps: steps.every((step) => step !== undefined) ? steps : undefined };
}

export function isKeyFilter(step: PathStep): step is KeyFilter {
  return typeof step === 'object';
}

/** Undefined if a member is missing. */
export function selectMember(root: unknown, keys: readonly (string | number)[]): unknown {
  let value = root;
  for (const key of keys) {
    if (typeof key === 'number') value = Array.isArray(value) ? value.at(key) : undefined;
    else value = isJsonObject(value) && Object.hasOwn(value, key) ? value[key] : undefined;
  }
  return value;
}

/** Stops at the second match, which is enough to show that the path is ambiguous. Throws on deep nesting. */
export function searchDocument({ query }: CompiledPath, document: unknown): unknown[] {
  const values: unknown[] = [];
  for (const node of query.lazyQuery(document as JSONValue)) {
    if (values.push(node.value) === 2) break;
  }
  return values;
}
