import { z } from 'zod';
import { type Application, APPLICATION_SOURCES } from './application';
import {
  applicationDetailsSchema,
  idSchema,
  noteSchema,
  productInputSchema,
  timestampSchema,
} from './fieldSchemas';
import type { Product } from './product';

// Validates records from a backup or from sync. Unknown keys are dropped.

export const applicationSchema: z.ZodType<Application> = z
  .object({
    id: idSchema,
    appliedAt: timestampSchema,
    ...applicationDetailsSchema.shape,
    note: noteSchema,
    source: z.enum(APPLICATION_SOURCES),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
  })
  .overwrite(application => (application.deleted ? { ...application, note: '' } : application));

export const productSchema: z.ZodType<Product> = z.object({
  id: idSchema,
  ...productInputSchema.shape,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
