import axios from 'axios';
import {ApiError} from '../../ApiError.js';

const client = axios.create({
  // Below the phone's timeout, so that the phone learns which side failed.
  timeout: 12_000,
  maxRedirects: 0,
  maxContentLength: 32 * 1024 * 1024,
  validateStatus: null,
});

export function requireStravaConfig({config}) {
  if (config.strava) return config.strava;
  throw new ApiError(404, 'stravaNotConfigured', 'STRAVA_CLIENT_ID is not set.');
}

export function createUnavailableError({logger}, reason) {
  logger.warn({reason}, 'Strava request failed');
  return new ApiError(502, 'stravaUnavailable', `The Strava request failed: ${reason}.`);
}

/** Resolves to the response, whatever its status. */
export function sendStravaRequest(context, request) {
  return client.request(request).catch(error => {
    throw createUnavailableError(context, error.code).withCause(error);
  });
}

/** Whether the body lists an error whose `property` is `value`. In some bodies `errors` is a string. */
export function hasFault({data}, property, value) {
  return Array.isArray(data?.errors) && data.errors.some(fault => fault?.[property] === value);
}

/** The refusal concerns the operator's Strava application, not the athlete. */
export const isApplicationFault = response =>
  [400, 401, 403].includes(response.status) &&
  (hasFault(response, 'resource', 'Application') || hasFault(response, 'code', 'Inactive'));

export function createResponseError(context, response) {
  if (!isApplicationFault(response)) {
    return createUnavailableError(context, `HTTP ${response.status}`);
  }
  const message = 'Strava refuses the client credentials, or the application is inactive.';
  context.logger.error({status: response.status}, message);
  return new ApiError(502, 'stravaMisconfigured', message);
}

/** For background work that is retried later. An ApiError's cause has been logged already. */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) throw error;
}
