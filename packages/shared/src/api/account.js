import {z} from 'zod';
import {MINUTE_MS} from '../calc/core/units.js';
import {
  accountSchema,
  emailSchema,
  newPasswordSchema,
  opaqueTokenSchema,
  passwordSchema,
} from './auth.js';
import {declareEndpoint} from './declareEndpoint.js';

/** For this long after it redeems a sign-in link, a session sets a password without the current one. */
export const LINK_VERIFICATION_LIFETIME_MS = 15 * MINUTE_MS;

export const accountEndpoints = {
  getAccount: declareEndpoint({method: 'GET', path: '/api/account', response: accountSchema}),
  deleteAccount: declareEndpoint({method: 'DELETE', path: '/api/account'}),
  setPassword: declareEndpoint({
    method: 'PUT',
    path: '/api/account/password',
    rateLimit: 'signIn',
    body: z.object({password: newPasswordSchema, currentPassword: passwordSchema.optional()}),
    response: accountSchema,
  }),
  sendConfirmationLink: declareEndpoint({
    method: 'POST',
    path: '/api/account/confirmation-link',
    rateLimit: 'signIn',
    // An address other than the stored one replaces it.
    body: z.object({email: emailSchema}),
    response: accountSchema,
  }),
  confirmEmail: declareEndpoint({
    method: 'POST',
    path: '/api/account/email-confirmation',
    rateLimit: 'signIn',
    body: z.object({token: opaqueTokenSchema}),
    response: accountSchema,
  }),
};
