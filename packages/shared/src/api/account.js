import {z} from 'zod';
import {accountSchema, emailSchema, newPasswordSchema, opaqueTokenSchema} from './auth.js';
import {declareEndpoint} from './declareEndpoint.js';

export const accountEndpoints = {
  getAccount: declareEndpoint({method: 'GET', path: '/api/account', response: accountSchema}),
  deleteAccount: declareEndpoint({method: 'DELETE', path: '/api/account'}),
  setPassword: declareEndpoint({
    method: 'PUT',
    path: '/api/account/password',
    rateLimit: 'signIn',
    body: z.object({password: newPasswordSchema}),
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
