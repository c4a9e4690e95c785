export const CLIENT_ID = '4242';
export const CLIENT_SECRET = 'development-only-strava-secret';

export const hasClientCredentials = fields =>
  fields.client_id === CLIENT_ID && fields.client_secret === CLIENT_SECRET;

// Status, message, then the resource, field and code of the error.
const FAULTS = {
  applicationInactive: [403, 'Forbidden', 'Application', 'Status', 'Inactive'],
  applicationInvalid: [401, 'Authorization Error', 'Application', '', 'invalid'],
  accessTokenInvalid: [401, 'Authorization Error', 'Athlete', 'access_token', 'invalid'],
  scopeMissing: [401, 'Authorization Error', 'AccessToken', 'activity:read_permission', 'missing'],
  codeInvalid: [400, 'Bad Request', 'AuthorizationCode', 'code', 'invalid'],
  refreshTokenInvalid: [400, 'Bad Request', 'RefreshToken', 'refresh_token', 'invalid'],
  subscriptionInvalid: [400, 'Bad Request', 'PushSubscription', 'callback url', 'invalid'],
  notFound: [404, 'Record Not Found', 'Activity', 'id', 'invalid'],
};

export function sendFault(response, name) {
  if (name === 'serverError') return response.status(500).type('html').send('<h1>Error</h1>');
  if (name === 'rateLimited') {
    return response.status(429).json({message: 'Rate Limit Exceeded', errors: 'exceeded'});
  }
  const [status, message, resource, field, code] = FAULTS[name];
  return response.status(status).json({message, errors: [{resource, field, code}]});
}

/** `{id, id_str}`. The number loses precision above 53 bits, as it does when JSON is parsed. */
export const formatId = (id, name = 'id') => ({[name]: Number(id), [`${name}_str`]: id});
