import { randomInt } from 'node:crypto';
import { hashToken } from '../common/secrets.js';

/** Crockford's base 32, which omits the letters that resemble digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 5;
const GROUP_LENGTH = 4;

/** A code has 100 random bits, so its unkeyed hash cannot be reversed by enumeration. */
export function generateCode(): string {
  const generateGroup = (): string =>
    Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Ignores case and separators, and reads O as 0, and I and L as 1. */
export function hashCode(code: string): Buffer {
  return hashToken(
    code
      .toUpperCase()
      .replaceAll(/[^0-9A-Z]/g, '')
      .replaceAll('O', '0')
      .replaceAll(/[IL]/g, '1'),
  );
}
