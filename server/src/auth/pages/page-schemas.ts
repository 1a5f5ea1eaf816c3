import { exchangeSchema, signInRequestSchema, startSignInSchema } from '@shiftreel/core/wire';
import type { z } from 'zod';

import { readAccount } from '../../users/account.ts';
import { readCode } from '../codes/code.ts';

export const accountStepSchema = startSignInSchema.partial({ account: true });

// The pages repeat the account and the code, so a link must not be able to put other words there.
export const codeStepSchema = startSignInSchema.refine(
  ({ account }) => readAccount(account),
  'Expected an account',
);

export const typedCodeSchema = codeStepSchema.safeExtend({ code: exchangeSchema.shape.code });
export type TypedCode = z.infer<typeof typedCodeSchema>;

export const codeLinkSchema = signInRequestSchema
  .extend({ code: exchangeSchema.shape.code })
  .refine(({ code }) => readCode(code), 'Expected a code');
export type CodeLink = z.infer<typeof codeLinkSchema>;
