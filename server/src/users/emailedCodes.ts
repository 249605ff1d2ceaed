import { randomInt } from 'node:crypto';
import { hashToken } from '../auth/tokens.js';

/** Crockford's base 32, which omits the letters that are easily misread. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

/** An 80-bit code that can be typed, such as `7K2M-9QXD-04RT-BW5H`. */
export function generateCode(): string {
  const generateGroup = (): string =>
    Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Ignores case and separators, and reads O as 0, and I and L as 1. */
export function hashCode(code: string): string {
  return hashToken(code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'));
}
