import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {DAY_MS, getRaceWallClock} from '@ridgepace/shared';
import {searchPlaces} from '../src/services/places/searchPlaces.js';
import {resolveTimeZone} from '../src/services/places/timeZones.js';

describe('searchPlaces', () => {
  test.each([
    ['chamonix', {name: 'Chamonix-Mont-Blanc', country: 'France', timeZone: 'Europe/Paris'}],
    ['  CHAMONIX mont blanc ', {name: 'Chamonix-Mont-Blanc', region: 'Auvergne-Rhône-Alpes'}],
    ['tromso', {name: 'Tromsø', timeZone: 'Europe/Oslo'}],
    ['sao paulo', {name: 'São Paulo', country: 'Brazil'}],
    ['Zürich', {name: 'Zürich'}],
    ['lodz', {name: 'Łódź'}],
    ["cortina d'ampezzo", {country: 'Italy'}],
    ['St. Gervais les', {name: 'Saint-Gervais-les-Bains'}],
    ['Silverton, CO', {name: 'Silverton', region: 'Colorado', timeZone: 'America/Denver'}],
    ['Saint-Pierre, Réunion', {timeZone: 'Indian/Reunion'}],
    ['Zermatt, Valais', {name: 'Zermatt'}],
    ['Silverton, Colorado', {timeZone: 'America/Denver'}],
    ['silverton color', {region: 'Colorado'}],
    ['Chamonix France', {name: 'Chamonix-Mont-Blanc'}],
    ['Auburn CA', {name: 'Auburn', region: 'California'}],
    ['Auburn, Placer County, California, USA', {name: 'Auburn', region: 'California'}],
    ['Victoria BC', {name: 'Victoria', country: 'Canada'}],
    ['Perth UK', {region: 'Scotland'}],
    ['Baden Schweiz', {country: 'Switzerland'}],
    ['Zermatt Wallis', {name: 'Zermatt'}],
    ['München', {name: 'Munich'}],
    ['Muenchen, Deutschland', {name: 'Munich'}],
    ['Firenze', {country: 'Italy', region: 'Tuscany'}],
    ['Geneva', {country: 'Switzerland'}],
    ['東京', {name: 'Tokyo'}],
  ])('%j finds its place first', async (text, expectedPlace) => {
    expect((await searchPlaces(text)).places[0]).toMatchObject(expectedPlace);
  });

  test('a place near the course comes first, unless the text names another area', async () => {
    const findRegion = async text =>
      (await searchPlaces(text, {lat: 37.81, lon: -107.66})).places[0].region;
    expect(await findRegion('Silver')).toBe('Colorado');
    expect(await findRegion('Silverton Oregon')).toBe('Oregon');
  });

  test.each(['', 'z', '%_', 'qqqqqq', ', France'])('%j finds nothing', async text => {
    expect(await searchPlaces(text)).toEqual({places: []});
  });

  test('any text gives at most eight distinct places', () =>
    fc.assert(
      fc.asyncProperty(fc.string({maxLength: 4}), async text => {
        const ids = (await searchPlaces(text)).places.map(place => place.id);
        expect(ids.length).toBeLessThanOrEqual(8);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    ));
});

describe('resolveTimeZone', () => {
  test('a race on the night that summer time ends has both offsets', async () => {
    expect(await resolveTimeZone({lat: 45.92, lon: 6.87, date: '2026-10-24'})).toEqual({
      timeZone: 'Europe/Paris',
      utcOffsets: [
        {fromMs: Date.parse('2026-10-17T00:00Z'), offsetMinutes: 120},
        {fromMs: Date.parse('2026-10-25T01:00Z'), offsetMinutes: 60},
      ],
    });
  });

  test('the offsets reproduce the wall clock of the named zone', () => {
    const locationArbitrary = fc.constantFrom(
      {lat: 27.7, lon: 85.3, timeZone: 'Asia/Kathmandu'},
      {lat: 47.56, lon: -52.71, timeZone: 'America/St_Johns'},
      {lat: -33.71, lon: 150.31, timeZone: 'Australia/Sydney'},
      {lat: 54.6, lon: -3.13, timeZone: 'Europe/London'},
      {lat: 30.92, lon: -6.9, timeZone: 'Africa/Casablanca'},
    );
    const startArbitrary = fc.integer({min: Date.UTC(2000, 0), max: Date.UTC(2040, 0)});
    return fc.assert(
      fc.asyncProperty(
        locationArbitrary,
        startArbitrary,
        fc.nat(14 * DAY_MS),
        async ({timeZone, ...location}, startMs, elapsedMs) => {
          const date = new Date(startMs).toISOString().slice(0, 10);
          const race = await resolveTimeZone({...location, date});
          const wallClock = getRaceWallClock(race, startMs + elapsedMs);
          const expected = new Date(startMs + elapsedMs).toLocaleString('sv', {timeZone});
          expect(`${wallClock.date} ${wallClock.time}`).toBe(expected.slice(0, 16));
        },
      ),
    );
  });
});
