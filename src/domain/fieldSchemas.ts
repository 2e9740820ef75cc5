import { z } from 'zod';
import { BODY_AREAS, MAX_NOTE_LENGTH, MAX_SPF, MIN_SPF } from './application';
import { MAX_PRODUCT_TEXT_LENGTH, PRODUCT_FORMS, WATER_RESISTANT_MINUTES } from './product';

// The rules of user-editable fields, shared by the forms, import, sync and the pending log queue.
// Each custom message is a `FieldErrorCode`, which the forms translate.

export type FieldErrorCode =
  'inFuture' | 'tooOld' | 'spfOutOfRange' | 'noteTooLong' | 'nameRequired' | 'textTooLong';

export const spfSchema = z
  .int('spfOutOfRange')
  .min(MIN_SPF, 'spfOutOfRange')
  .max(MAX_SPF, 'spfOutOfRange')
  .nullable();

export const noteSchema = z.string().max(MAX_NOTE_LENGTH, 'noteTooLong');

const productTextSchema = z.string().trim().max(MAX_PRODUCT_TEXT_LENGTH, 'textTooLong');

export const productInputSchema = z.object({
  name: productTextSchema.min(1, 'nameRequired'),
  brand: productTextSchema,
  spf: spfSchema,
  form: z.enum(PRODUCT_FORMS),
  waterResistantMinutes: z.literal(WATER_RESISTANT_MINUTES),
});

/** A UUID in either case, normalized to lower case. */
export const idSchema = z.guid().toLowerCase();

/** An ISO 8601 date and time with `Z` or a UTC offset. */
export const timestampSchema = z.iso.datetime({ offset: true });

export const applicationDetailsSchema = z.object({
  spf: spfSchema,
  areas: z.array(z.enum(BODY_AREAS)),
  productId: idSchema.nullable(),
});
