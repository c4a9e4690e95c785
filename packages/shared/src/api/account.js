import {z} from 'zod';
import {accountSchema, emailSchema, newPasswordSchema, opaqueTokenSchema} from './auth.js';
import {defineEndpoint} from './defineEndpoint.js';

export const accountEndpoints = {
  getAccount: defineEndpoint({method: 'GET', path: '/api/account', response: accountSchema}),
  deleteAccount: defineEndpoint({method: 'DELETE', path: '/api/account'}),
  setPassword: defineEndpoint({
    method: 'PUT',
    path: '/api/account/password',
    rateLimit: 'signIn',
    body: z.object({password: newPasswordSchema}),
    response: accountSchema,
  }),
  sendConfirmationLink: defineEndpoint({
    method: 'POST',
    path: '/api/account/confirmation-link',
    rateLimit: 'signIn',
    // An address other than the stored one replaces it.
    body: z.object({email: emailSchema}),
    response: accountSchema,
  }),
  confirmEmail: defineEndpoint({
    method: 'POST',
    path: '/api/account/email-confirmation',
    rateLimit: 'signIn',
    body: z.object({token: opaqueTokenSchema}),
    response: accountSchema,
  }),
};
