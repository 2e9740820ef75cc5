import { z } from 'zod';
import { timestampSchema } from '../fieldSchemas';
import { processInChunks } from '../processInChunks';
import { applicationSchema, productSchema } from '../recordSchemas';
import { type Backup, BACKUP_VERSION, InvalidBackupError, REPLACEMENT_CHARACTER } from './backup';
import { settingsSchema } from './settingsSchema';

/** The fields that identify a backup of any version, also one whose numbers were turned into text. */
const headerSchema = z.object({
  version: z.coerce.number().int().positive(),
  exportedAt: z.string(),
});

const envelopeSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  applications: z.array(z.unknown()),
  products: z.array(z.unknown()),
  settings: settingsSchema,
});

/** Returns the path of the first invalid field. A record that is not an object lacks its `id`. */
function getInvalidField(error: z.ZodError): string {
  return error.issues[0]?.path.filter(key => typeof key === 'string').join('.') || 'id';
}

function parseJson(text: string): unknown {
  // A file saved in another encoding would otherwise import with damaged notes and names.
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new InvalidBackupError({ code: 'notText' });
  }
  try {
    // `trimStart` also removes a byte order mark, which `JSON.parse` rejects.
    return JSON.parse(text.trimStart());
  } catch {
    throw new InvalidBackupError({ code: 'notJson' });
  }
}

function parseEnvelope(json: unknown): z.infer<typeof envelopeSchema> {
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new InvalidBackupError({ code: 'notBackup' });
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new InvalidBackupError({ code: 'newerVersion', version: header.data.version });
  }
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) {
    throw new InvalidBackupError({ code: 'invalidField', field: getInvalidField(envelope.error) });
  }
  return envelope.data;
}

async function parseRecords<T>(
  values: unknown[],
  schema: z.ZodType<T>,
  code: 'invalidApplication' | 'invalidProduct',
  onProgress?: (fraction: number) => void,
): Promise<T[]> {
  const records: T[] = [];
  await processInChunks(values, chunk => {
    for (const value of chunk) {
      const result = schema.safeParse(value);
      if (!result.success) {
        const field = getInvalidField(result.error);
        throw new InvalidBackupError({ code, recordNumber: records.length + 1, field });
      }
      records.push(result.data);
    }
    onProgress?.(records.length / values.length);
  });
  return records;
}

/** Validates all of `text`. Rejects with an `InvalidBackupError` that names the first problem. */
export async function parseBackup(
  text: string,
  onProgress?: (fraction: number) => void,
): Promise<Backup> {
  const { applications, products, ...fields } = parseEnvelope(parseJson(text));
  return {
    ...fields,
    applications: await parseRecords(
      applications,
      applicationSchema,
      'invalidApplication',
      onProgress,
    ),
    products: await parseRecords(products, productSchema, 'invalidProduct'),
  };
}
