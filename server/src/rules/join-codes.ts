import { randomInt } from 'node:crypto';
import { JOIN_CODE_LIFETIME_DAYS } from '../limits.js';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 6;

export function generateJoinCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  ).join('');
}

export function normalizeJoinCode(input: string): string {
  return input.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

export function computeCodeExpiry(nowMs: number): Date {
  return new Date(nowMs + JOIN_CODE_LIFETIME_DAYS * 24 * 60 * 60 * 1000);
}
