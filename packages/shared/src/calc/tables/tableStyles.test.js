// Made-up tables in the styles of organisers. A station is `name | km | cut-off in hours | facilities`.
import {expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {HOUR_S} from '../core/index.js';
import {readCheckpointTable} from './index.js';

/** The race starts on Saturday at 06:00. */
function readStations(distanceKm, text) {
  const race = buildRace({
    distanceM: distanceKm * 1000,
    date: '2027-06-12',
    startTime: '06:00',
    utcOffsets: [{fromMs: 0, offsetMinutes: 120}],
  });
  const {checkpoints, finish} = readCheckpointTable({text: text.replace(/^ +/gm, ''), race});
  return [...checkpoints, ...(finish ? [finish] : [])].map(station =>
    [
      station.name,
      station.distanceM / 1000,
      station.cutoffS && `${station.cutoffS / HOUR_S} h`,
      station.hasCrewAccess && 'crew',
      station.hasDropBag && 'bag',
    ]
      .filter(Boolean)
      .join(' | '),
  );
}

test.each(
  Object.entries({
    'a list with bullets and no distance for the finish': `Barrières horaires :
      • Km 18 – Mill : 10h30 (4h30 de course)
      • Km 33,5 – Pass : 14h00 (8h de course)
      • Finish : 21h00 (15h de course)`,
    'a list with dashes': `Km 18 - Mill - 10:30am cutoff
      Km 33.5 - Pass - 2pm cutoff
      Km 60 - Finish - 9pm cutoff`,
    'one paragraph per station': `Aid Station 1: Mill
      Water and fruit only.
      Distance: 18 km
      Cut off: 10:30

      Aid Station 2: Pass
      Distance: 33.5 km
      Cut off: 14:00

      Finish
      Distance: 60 km
      Cut off: 21:00`,
    'legs named by both ends': `Tramo Distancia Hora límite
      Salida → Mill 18 km 10:30
      Mill → Pass 15,5 km 14:00
      Pass → Finish 26,5 km 21:00`,
    'full-width characters': `地点\u3000距離\u3000制限時間
      Mill\u3000１８．０ｋｍ\u3000１０時３０分
      Pass\u3000３３．５ｋｍ\u3000１４時００分
      Finish\u3000６０．０ｋｍ\u3000２１時００分`,
    'a 12-hour clock without am and pm': `Station;km;Cutoff
      Mill;18;10:30
      Pass;33.5;2:00
      Finish;60;9:00`,
    'miles and kilometres in one cell': `Station;Distance (mi / km);Cutoff
      Mill;11.2 / 18;10:30
      Pass;20.8 / 33.5;14:00
      Finish;37.3 / 60;21:00`,
    'one station per column, between empty rows':
      ';Mill;Pass;Finish\n\nDistance (km);18;33.5;60\n\nCut-off;10:30;14:00;21:00',
    'one station per column, aligned': `Station   Mill    Pass    Finish
      Km        18      33.5    60
      Cut-off   10:30   14:00   21:00`,
    'times in and out': `Base;Km;Entrata;Uscita
      Mill;18;10:00;10:30
      Pass;33,5;13:30;14:00
      Finish;60;21:00;`,
  }),
)('reads %s', (_, text) => {
  expect(readStations(60, text)).toEqual([
    'Mill | 18 | 4.5 h',
    'Pass | 33.5 | 8 h',
    'Finish | 60 | 15 h',
  ]);
});

test.each([
  ['Cutoff Date;Cutoff Time', '6/13/2027;9:00 AM', '6/15/2027;8:00 AM', '6/16/2027;12:00 PM'],
  ['Datum;Zeitlimit', '13.06.2027;09:00', '15.06.2027;08:00', '16.06.2027;12:00'],
  ['Day;Cut-off', '2;09:00', '4;08:00', '5;12:00'],
  ['Day;Opens;Closes', 'Sat;20:00;09:00', 'Mon;10:00;08:00', 'Tue;20:00;12:00'],
  ['Open;Day;Close;Day', '8 PM;Sat;9 AM;Sun', '10 AM;Mon;8 AM;Tue', '8 PM;Tue;12 PM;Wed'],
  ['Open – close', 'Sat 20:00 – 09:00', 'Mon 10:00 – 08:00', 'Tue 20:00 – 12:00'],
])('reads legs of more than a day under "%s"', (header, ...cells) => {
  const text = `Name;km;${header}\nMill;74;${cells[0]}\nPass;172;${cells[1]}\nFinish;250;${cells[2]}`;
  expect(readStations(250, text)).toEqual([
    'Mill | 74 | 27 h',
    'Pass | 172 | 74 h',
    'Finish | 250 | 102 h',
  ]);
});

test.each(
  Object.entries({
    columns: `Station;Outbound km;Inbound km;Outbound cutoff;Inbound cutoff;Crew
      Finish;0;100;;10:00 PM;No
      Mill;14;86;;7:30 PM;No
      Ford;30;70;10:00 AM;4:30 PM;Yes
      Pass;50;50;;1:15 PM;No`,
    cells: `Station;km;Cutoff;Crew
      Mill;14 / 86;-- / 7:30 PM;No
      Ford;30, 70;10:00 AM / 4:30 PM;Yes
      Pass;50;1:15 PM;No
      Finish;100;10:00 PM;No`,
  }),
)('reads both directions of an out-and-back course from %s', (_, text) => {
  expect(readStations(100, text)).toEqual([
    'Mill | 14',
    'Ford | 30 | 4 h | crew',
    'Pass | 50 | 7.25 h',
    'Ford | 70 | 10.5 h | crew',
    'Mill | 86 | 13.5 h',
    'Finish | 100 | 16 h',
  ]);
});

test('gives a lone cut-off to the last lap, on a day when a runner can be there', () => {
  const text = `Station;Loop 1;Loop 2;Cutoff;Drop bags
    Mill;30;110;7:00 AM;No
    Camp;80;160;6:00 PM;Yes`;
  expect(readStations(160, text)).toEqual([
    'Mill | 30',
    'Camp | 80 | bag',
    'Mill | 110 | 25 h',
    'Camp | 160 | 36 h | bag',
  ]);
});

test('joins the names that a PDF breaks or that contain a number', () => {
  const text = `N. Località Quota Km Tempo massimo
    1 Malga 1668 12,5 3h00'
    2 Rifugio 5 Torri 2137 33 7h30'
    3 Arrivo 1224 70 16h00'`;
  expect(readStations(70, text)[1]).toBe('Rifugio 5 Torri | 33 | 7.5 h');
  expect(readStations(70, 'Poste Km\nMoulin 13\nPlan de\nla Croix 41,5')).toEqual([
    'Moulin | 13',
    'Plan de la Croix | 41.5',
  ]);
});

test('reads facilities in brackets, unaligned double spaces, a clock beyond 24:00 and a sentence', () => {
  expect(readStations(50, 'Km 12 - Mill (no crew)\nKm 40 - Pass (crew, drop bags)')).toEqual([
    'Mill (no crew) | 12',
    'Pass (crew, drop bags) | 40 | crew | bag',
  ]);
  expect(
    readStations(50, 'Name  Leg  Total  Cut-off\nOld Paper Mill  9  9\nFinish  41  50  1600'),
  ).toEqual(['Old Paper Mill | 9', 'Finish | 50 | 10 h']);
  expect(
    readStations(110, '名称,距離,関門時間\n峠A,24,10:30\n湖B,50,15:30\nゴール,110,28:00'),
  ).toEqual(['峠A | 24 | 4.5 h', '湖B | 50 | 9.5 h', 'ゴール | 110 | 22 h']);
  expect(readStations(21.1, 'Water: 5 km, 10 km, 15 km and 18.5 km')).toEqual([
    '5',
    '10',
    '15',
    '18.5',
  ]);
});

test('reads a date column in a table without names', () => {
  expect(readStations(60, 'km;Date;Cutoff\n18;6/12/2027;10:30 AM')).toEqual(['18 | 4.5 h']);
});
