import { MAX_TEST_READ_FIELD_COUNT } from '../limits.js';
import { isJsonObject } from '../../../runtime/collections.js';

const MAX_PATH_LENGTH = 256;
const MAX_FIELD_TEXT_LENGTH = 80;
const SHORTHAND_NAME = /^[A-Za-z_]\w*$/;
/** Members that identify the entries of a list, whose order can change from one message to the next. */
const KEY_NAMES = ['id', 'name', 'tag', 'key'];

interface MessageField {
  readonly path: string;
  readonly text: string;
}

function quoteString(text: string): string {
  const escaped = JSON.stringify(text).slice(1, -1).replaceAll('\\"', '"').replaceAll("'", "\\'");
  return `'${escaped}'`;
}

function formatElementSelector(element: unknown, index: number): string {
  for (const keyName of KEY_NAMES) {
    const key = isJsonObject(element) ? element[keyName] : undefined;
    if (typeof key === 'string') return `[?@.${keyName}==${quoteString(key)}]`;
    if (Number.isSafeInteger(key)) return `[?@.${keyName}==${String(key)}]`;
  }
  return `[${index}]`;
}

/** The first fields of a JSON document, each with the path that selects it. */
export function listMessageFields(document: unknown): MessageField[] {
  const textsByPath = new Map<string, string>();

  function visitValue(value: unknown, path: string): void {
    if (path.length > MAX_PATH_LENGTH || textsByPath.size === MAX_TEST_READ_FIELD_COUNT) return;
    if (Array.isArray(value)) {
      value.forEach((element, index) => visitValue(element, path + formatElementSelector(element, index)));
    } else if (isJsonObject(value)) {
      for (const [name, member] of Object.entries(value)) {
        visitValue(member, SHORTHAND_NAME.test(name) ? `${path}.${name}` : `${path}[${quoteString(name)}]`);
      }
    } else {
      textsByPath.set(path, String(value).slice(0, MAX_FIELD_TEXT_LENGTH));
    }
  }

  if (typeof document === 'object' && document !== null) visitValue(document, '$');
  return [...textsByPath].map(([path, text]) => ({ path, text }));
}
