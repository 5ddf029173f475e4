import { z } from 'zod';

import { OUTCOMES } from '@/types/outcome';
import type { Target } from '@/types/target';

import { normalizeName } from './names';

// The rules for text that users type. Forms and services both validate with these schemas.
// Lengths count code points, as the server does.

const MAX_NOTE_LENGTH = 200;

/** U+0000 and lone surrogates have no representation in PostgreSQL text. */
function isStorableCharacter(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return codePoint !== 0 && (codePoint < 0xd800 || codePoint > 0xdfff);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => Array.from(text).length <= maxLength, `Use ${maxLength} characters or fewer.`)
    .refine(
      (text) => Array.from(text).every(isStorableCharacter),
      'This has a character that can’t be saved. Try typing it again.',
    );
}

export const displayNameSchema = createTextSchema(30).min(1, 'Enter your name.');
export const folderNameSchema = createTextSchema(40).min(1, 'Enter a folder name.');
export const targetNameSchema = createTextSchema(40).min(1, 'Enter a name.');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

const labelSchema = createTextSchema(16).min(1, 'Enter a label.');

export const labelsSchema = z
  .object({
    hit: labelSchema,
    bobble: labelSchema,
    building_fall: labelSchema,
    major_fall: labelSchema,
  })
  .superRefine((labels, context) => {
    const names = OUTCOMES.map((outcome) => normalizeName(labels[outcome]));
    for (const outcome of OUTCOMES) {
      const name = normalizeName(labels[outcome]);
      if (name !== '' && names.indexOf(name) !== names.lastIndexOf(name)) {
        context.addIssue({
          code: 'custom',
          path: [outcome],
          message: 'Each outcome needs its own label.',
        });
      }
    }
  });

export type TargetInput = Pick<Target, 'name' | 'note'>;

/** True when an active target other than `editedTargetId` is called `name`. */
export function isTargetNameTaken(
  name: string,
  targets: readonly Target[],
  editedTargetId?: string,
): boolean {
  const matches = targets.filter(
    (target) => !target.archived && normalizeName(target.name) === normalizeName(name),
  );
  // Sync can leave two active targets with one name; each may keep it when its note is edited.
  return matches.length > 0 && !matches.some((target) => target.id === editedTargetId);
}

export function createTargetInputSchema(
  targets: readonly Target[],
  editedTargetId?: string,
): z.ZodType<TargetInput, TargetInput> {
  return z.object({
    name: targetNameSchema.refine(
      (name) => !isTargetNameTaken(name, targets, editedTargetId),
      'This folder already has a skill or group with that name.',
    ),
    note: noteSchema,
  });
}
