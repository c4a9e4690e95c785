import {z} from 'zod';
import {PASSWORD_LIMITS, emailSchema, newPasswordSchema, passwordSchema} from '@ridgepace/shared';
import {describeError} from '../../i18n/describeError.js';
import {i18n} from '../../i18n/index.js';

const FIELD_NAMES_BY_ERROR_CODE = {emailTaken: 'email', invalidCredentials: 'password'};

/** The contract's `schema`, with a message from the catalogue. */
function attachMessage(schema, messageKey) {
  return z.string().transform((text, context) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    context.addIssue({code: 'custom', message: i18n.t(messageKey, PASSWORD_LIMITS)});
    return z.NEVER;
  });
}

export const credentialSchemas = {
  email: attachMessage(emailSchema, 'account.validation.email'),
  password: attachMessage(passwordSchema, 'account.validation.password'),
  newPassword: attachMessage(newPasswordSchema, 'account.validation.newPassword'),
};

/** Shows a refusal beside the field that caused it, and rethrows any other `error`. */
export function setCredentialError(setError, error) {
  const fieldName = FIELD_NAMES_BY_ERROR_CODE[error.code];
  if (!fieldName) throw error;
  setError(fieldName, {message: describeError(error)}, {shouldFocus: true});
}
