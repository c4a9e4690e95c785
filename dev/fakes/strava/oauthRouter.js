import {randomUUID} from 'node:crypto';
import {HOUR_MS} from '@ridgepace/shared';
import express from 'express';
import {CLIENT_ID, CLIENT_SECRET, formatId, hasClientCredentials, sendFault} from './protocol.js';

const ACCESS_TOKEN_LIFETIME_MS = 6 * HOUR_MS;
const SCOPE_LABELS = {
  'activity:read': 'View data about your activities',
  'activity:read_all': 'View data about your private activities',
};

function renderConsentPage(athleteIds, requestedScopes) {
  const checkboxes = Object.entries(SCOPE_LABELS)
    .filter(([scope]) => requestedScopes.includes(scope))
    .map(
      ([scope, label]) =>
        `<label><input type="checkbox" name="scopes" value="${scope}" checked> ${label}</label>`,
    );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake Strava</title>
<style>
  form { display: grid; gap: 16px; max-width: 360px; margin: 48px auto; font: 16px system-ui; }
  button, select { padding: 12px; font: inherit; }
</style>
<form method="post">
  <p>Local fake of Strava</p>
  <h1>Authorize Ridgepace to connect to Strava</h1>
  <select name="athleteId" aria-label="Athlete">
    ${athleteIds.map(id => `<option value="${id}">Athlete ${id}</option>`).join('')}
  </select>
  ${checkboxes.join('')}
  <button>Authorize</button>
  <button name="isDenied" value="true">Cancel</button>
</form>`;
}

/** Returns the URL to which Strava redirects after the athlete answers the consent page at `query`. */
export function answerConsent(state, query, {athleteId, scopes = [], isDenied}) {
  const answer = {state: query.state};
  if (isDenied) {
    answer.error = 'access_denied';
  } else {
    answer.code = randomUUID();
    answer.scope = ['read', scopes].flat().join(',');
    state.codes.set(answer.code, {athleteId, scopes: answer.scope.split(',')});
  }
  return `${query.redirect_uri}?${new URLSearchParams(answer)}`;
}

export function createOauthRouter(state, clock) {
  const findAthlete = refreshToken =>
    [...state.athletes.values()].find(({grant}) => grant && grant.refreshToken === refreshToken);

  /** Every grant rotates the refresh token, which Strava may do at any time. */
  function issueTokens(athlete, scopes) {
    const expiresAtMs = clock.getNowMs() + ACCESS_TOKEN_LIFETIME_MS;
    athlete.grant = {accessToken: randomUUID(), refreshToken: randomUUID(), expiresAtMs, scopes};
    return {
      token_type: 'Bearer',
      access_token: athlete.grant.accessToken,
      refresh_token: athlete.grant.refreshToken,
      expires_at: Math.floor(expiresAtMs / 1000),
    };
  }

  const router = express.Router();
  router.use('/mobile/authorize', ({query}, response, next) =>
    query.client_id === CLIENT_ID && query.response_type === 'code'
      ? next()
      : sendFault(response, 'applicationInvalid'),
  );
  router.get('/mobile/authorize', ({query}, response) => {
    response.send(renderConsentPage([...state.athletes.keys()], query.scope.split(',')));
  });
  router.post('/mobile/authorize', ({query, body}, response) => {
    response.redirect(answerConsent(state, query, body));
  });

  router.post('/token', ({body}, response) => {
    if (!hasClientCredentials(body)) return sendFault(response, 'applicationInvalid');
    if (body.grant_type === 'refresh_token') {
      const athlete = findAthlete(body.refresh_token);
      if (!athlete) return sendFault(response, 'refreshTokenInvalid');
      athlete.refreshCount++;
      return response.json(issueTokens(athlete, athlete.grant.scopes));
    }
    const consent = state.codes.get(body.code);
    if (!state.codes.delete(body.code)) return sendFault(response, 'codeInvalid');
    const tokens = issueTokens(state.athletes.get(consent.athleteId), consent.scopes);
    response.json({...tokens, athlete: formatId(consent.athleteId)});
  });

  router.post('/revoke', (request, response) => {
    if (request.get('authorization') !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`) {
      return sendFault(response, 'applicationInvalid');
    }
    const athlete = findAthlete(request.body.token);
    if (athlete) athlete.grant = null;
    response.end();
  });
  return router;
}
