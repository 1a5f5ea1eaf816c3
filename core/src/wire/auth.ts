import { z } from 'zod';

import { daySchema, errorSchema, instantSchema, textSchema } from './fields.ts';

const clientSchema = z.enum(['phone', 'browser']);
export type Client = z.infer<typeof clientSchema>;

export const signInRequestSchema = z.object({
  client: clientSchema.default('phone'),
  challenge: z
    .string()
    .regex(/^[\w-]{43}$/, 'Expected a PKCE S256 challenge')
    .optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const startSignInSchema = signInRequestSchema.extend({ account: textSchema(320) });
export type StartSignIn = z.infer<typeof startSignInSchema>;

export const exchangeSchema = z.object({
  code: z.string().max(64),
  verifier: z.string().max(128).optional(),
});
export type Exchange = z.infer<typeof exchangeSchema>;

export const sessionSchema = z.object({
  userId: z.string(),
  platformToken: z.string(),
  expiresAt: instantSchema,
  reportEnabled: z.boolean(),
  displayName: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

/** The 403 of an exchange names the proven account, for the person to give to their admin. */
export const notLinkedSchema = errorSchema.extend({ account: z.string() });

export const profileSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  reportEnabled: z.boolean(),
  gitEmails: z.array(z.string()),
  joinedOn: daySchema,
  workingDays: z.array(z.int().min(1).max(7)).describe('ISO weekdays: 1 is Monday'),
  hasManager: z.boolean().describe('False while submissions are stored but nobody is told of them'),
});
export type Profile = z.infer<typeof profileSchema>;
