import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an HTTPS URL' });

const buildSettingsSchema = z.object({
  EXPO_PUBLIC_API_URL: httpsUrlSchema,
  EXPO_PUBLIC_SENTRY_DSN: httpsUrlSchema.or(z.literal('')).optional(),
  BUILD_NUMBER: z.coerce.number('must be a positive integer').int().positive().default(1),
});

type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Throws on an invalid variable, so that the build fails instead of the installed app. */
export function parseBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const result = buildSettingsSchema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    const value = environment[name];
    return `${name} ${message}, but is ${value === undefined ? 'not set' : `"${value}"`}.`;
  });
  throw new Error(
    `${problems.join(' ')} See docs/releasing.md. For development, use "npm run dev".`,
  );
}
