import {expect} from 'vitest';

const expectNoStoredForecast = response => expect(response.body).toEqual({forecasts: [[null]]});

// Forecasts belong to nobody, so every signed-in user gets the same answer.
export default {
  getForecasts: {
    arrange: () => ({body: {points: [{lat: 45.9237, lon: 6.8694, elevationM: 1035, timeMs: 0}]}}),
    expectOwner: expectNoStoredForecast,
    expectOtherUser: expectNoStoredForecast,
  },
};
