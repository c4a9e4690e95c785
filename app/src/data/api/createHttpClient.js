import axios from 'axios';
import {CodedError, buildEndpointPath, wrapError} from '@ridgepace/shared';

const REQUEST_TIMEOUT_MS = 15_000;

function convertToCodedError(error) {
  if (!error.response) return wrapError('network', error);
  const {status, data} = error.response;
  const {code = 'internalError', message = `HTTP ${status}`, details} = data?.error ?? {};
  return Object.assign(new CodedError(code, message, details), {status});
}

/** Returns `sendRequest(endpoint, options)`. It rejects with a CodedError, with `status` if the server answered. */
export function createHttpClient({apiUrl}) {
  const client = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});

  return async function sendRequest(endpoint, {params, query, body, accessToken, signal} = {}) {
    const response = await client
      .request({
        method: endpoint.method,
        url: buildEndpointPath(endpoint, params),
        params: query,
        data: body,
        headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
        signal,
      })
      .catch(error => Promise.reject(convertToCodedError(error)));
    // A captive portal answers 200 with its own page.
    const result = endpoint.response.safeParse(response.data);
    if (!result.success)
      throw new CodedError('network', `The response of ${endpoint.path} violates the contract.`);
    return result.data;
  };
}
