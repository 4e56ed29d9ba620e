import { z } from 'zod';

const MIN_TOKEN_LENGTH = 16;

/** A buyer must be told all of these, so no order is opened while one is missing. */
export const OFFER_SETTINGS = ['PRICE', 'PAYMENT_INSTRUCTIONS', 'CONTACT'] as const;

const required = z.string('is missing');
const wholeNumber = required.regex(/^\d+$/, 'must be a whole number').transform(Number);

const proxy = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxies = z
  .string()
  .refine(
    (list) => list.split(',').every((each) => proxy.safeParse(each.trim()).success),
    'must be IP addresses, ranges or "loopback"',
  );

const settingsSchema = z
  .object({
    DATABASE_URL: required,
    PORT: wholeNumber.refine((port) => port <= 65_535, 'must be at most 65535'),
    OPERATOR_TOKEN: required.min(
      MIN_TOKEN_LENGTH,
      `must have at least ${MIN_TOKEN_LENGTH} characters. Make one with: openssl rand -hex 32`,
    ),
    HOST: z.string().default('0.0.0.0'),
    TRUST_PROXY: proxies.optional(),
    REQUESTS_PER_MINUTE: wholeNumber.refine((limit) => limit > 0, 'must not be 0').default(120),
    PAYMENT_INSTRUCTIONS: z.string().optional(),
    PRICE: z.string().optional(),
    CONTACT: z.string().optional(),
    USUAL_WAIT: z.string().default('a day'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
      .optional(),
    MAIL_FROM: z.string().optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is missing, and SMTP_URL needs it',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every setting that is missing or wrong. Empty counts as missing. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
    throw new Error(problems.join('\n'));
  }
  return data;
}
