import { z } from 'zod';
import { assistantSettingsSchema } from './assistant/assistantSettings';
import { storageSettingsSchema } from './storage/storageSettings';
import { transportSettingsSchema } from './transport/transportSettings';

const configurationSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host/database'),
  MAX_FIRM_COUNT: z.coerce.number().int().min(1).default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...transportSettingsSchema.shape,
  ...storageSettingsSchema.shape,
  ...assistantSettingsSchema.shape,
});

export type Configuration = z.output<typeof configurationSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const parsed = configurationSchema.safeParse(Object.fromEntries(variables));
  if (!parsed.success) {
    const problems = parsed.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return parsed.data;
}
