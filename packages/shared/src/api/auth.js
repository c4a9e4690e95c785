import {z} from 'zod';
import {normalizeTypedText} from '../calc/core/typedInput.js';
import {declareEndpoint} from './declareEndpoint.js';

export const PASSWORD_LIMITS = {minLength: 8, maxLength: 128};

export const emailSchema = z
  .string()
  .overwrite(normalizeTypedText)
  .toLowerCase()
  .max(254)
  .pipe(z.email());
export const passwordSchema = z.string().min(1).max(PASSWORD_LIMITS.maxLength);
export const newPasswordSchema = passwordSchema.min(PASSWORD_LIMITS.minLength);
export const opaqueTokenSchema = z.string().max(200);

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  isEmailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  // False when the confirmation mail could not be sent, or its link has expired.
  hasConfirmationLink: z.boolean(),
});

const tokenPairSchema = z.object({accessToken: z.string(), refreshToken: z.string()});
const sessionSchema = tokenPairSchema.extend({user: accountSchema, isNewAccount: z.boolean()});

const definePublicPost = definition =>
  declareEndpoint({method: 'POST', access: 'public', ...definition});

export const authEndpoints = {
  signUp: definePublicPost({
    path: '/api/auth/sign-up',
    rateLimit: 'signIn',
    body: z.object({email: emailSchema, password: newPasswordSchema}),
    response: sessionSchema,
  }),
  signIn: definePublicPost({
    path: '/api/auth/sign-in',
    rateLimit: 'signIn',
    body: z.object({email: emailSchema, password: passwordSchema}),
    response: sessionSchema,
  }),
  sendMagicLink: definePublicPost({
    path: '/api/auth/magic-link',
    rateLimit: 'signIn',
    body: z.object({email: emailSchema}),
  }),
  redeemMagicLink: definePublicPost({
    path: '/api/auth/magic-link/redemption',
    rateLimit: 'signIn',
    body: z.object({token: opaqueTokenSchema}),
    response: sessionSchema.extend({isPasswordRemoved: z.boolean()}),
  }),
  confirmEmailWithPassword: definePublicPost({
    path: '/api/auth/email-confirmation',
    rateLimit: 'signIn',
    body: z.object({token: opaqueTokenSchema, password: passwordSchema}),
  }),
  getAppLinkPrefix: declareEndpoint({
    method: 'GET',
    path: '/api/auth/app-link-prefix',
    access: 'public',
    response: z.object({appLinkPrefix: z.string()}),
  }),
  refreshSession: definePublicPost({
    path: '/api/auth/refresh',
    body: z.object({refreshToken: opaqueTokenSchema}),
    response: tokenPairSchema,
  }),
  signOut: definePublicPost({
    path: '/api/auth/sign-out',
    body: z.object({
      refreshToken: opaqueTokenSchema,
      revokedLinkIds: z.array(z.uuid()).max(100).default([]),
    }),
  }),
  sendDeletionLink: definePublicPost({
    path: '/api/auth/deletion-link',
    rateLimit: 'signIn',
    body: z.object({email: emailSchema}),
  }),
  getDeletionLinkRecipient: definePublicPost({
    path: '/api/auth/deletion-link/recipient',
    rateLimit: 'signIn',
    body: z.object({token: opaqueTokenSchema}),
    response: z.object({email: z.string()}),
  }),
  redeemDeletionLink: definePublicPost({
    path: '/api/auth/deletion-link/redemption',
    rateLimit: 'signIn',
    body: z.object({token: opaqueTokenSchema}),
    // False when the address has no account.
    response: z.object({isDeleted: z.boolean()}),
  }),
  // A POST keeps the id out of access logs.
  getAccountStatus: definePublicPost({
    path: '/api/auth/account-status',
    body: z.object({userId: z.uuid()}),
    response: z.object({
      // Both are false for an account that the database has no trace of.
      isActive: z.boolean(),
      isDeleted: z.boolean(),
      // The reader of the mailbox opened or deleted the account while it was unconfirmed.
      isClaimed: z.boolean(),
      hasCreatorPassword: z.boolean(),
    }),
  }),
  verifyCreator: definePublicPost({
    path: '/api/auth/creator-verification',
    rateLimit: 'signIn',
    body: z.object({userId: z.uuid(), password: passwordSchema}),
  }),
};
