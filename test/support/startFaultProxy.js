import http from 'node:http';
import {pipeline} from 'node:stream';
import {listenOnLoopback} from '../../dev/backend/listenOnLoopback.js';

/**
 * An HTTP proxy to `targetUrl`. `faults` maps a prefix of "METHOD /path" to an HTTP status,
 * 'dropRequest', 'dropResponse', or an async function that runs before the response is forwarded.
 */
export async function startFaultProxy(targetUrl) {
  const faults = new Map();
  const requestLines = [];
  const server = http.createServer((request, response) => {
    const {method, url, headers} = request;
    const requestLine = `${method} ${url}`;
    requestLines.push(requestLine);
    const fault = [...faults].find(([prefix]) => requestLine.startsWith(prefix))?.[1];
    if (fault === 'dropRequest') return response.destroy();
    if (typeof fault === 'number') return response.writeHead(fault).end('<h1>Proxy page</h1>');

    const upstream = http.request(targetUrl + url, {method, headers}, async upstreamResponse => {
      if (typeof fault === 'function') await fault();
      if (fault === 'dropResponse') response.destroy();
      else response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      pipeline(upstreamResponse, response, () => {});
    });
    request.pipe(upstream).on('error', () => response.destroy());
  });

  return {
    ...(await listenOnLoopback(server)),
    faults,
    /** Runs `action` while the next response for `prefix` is in transit. Resolves after `action`. */
    runBeforeResponse: (prefix, action) =>
      new Promise((resolve, reject) => {
        faults.set(prefix, () => {
          faults.delete(prefix);
          return action().then(resolve, reject);
        });
      }),
    countRequests: text => requestLines.filter(line => line.includes(text)).length,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
