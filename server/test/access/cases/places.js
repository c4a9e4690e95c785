import {expect} from 'vitest';

const expectZermatt = response => expect(response.body.places[0].name).toBe('Zermatt');
const expectSwissTime = response => expect(response.body.timeZone).toBe('Europe/Zurich');

// Places belong to nobody, so every signed-in user gets the same answer.
export default {
  searchPlaces: {
    arrange: () => ({query: {text: 'zermatt'}}),
    expectOwner: expectZermatt,
    expectOtherUser: expectZermatt,
  },
  resolveTimeZone: {
    arrange: () => ({query: {lat: 46.02, lon: 7.75, date: '2027-08-21'}}),
    expectOwner: expectSwissTime,
    expectOtherUser: expectSwissTime,
  },
};
