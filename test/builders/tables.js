const joinRows = rows => rows.map(row => row.replaceAll(' | ', '\t')).join('\n');

/** For a race of about 68 km that starts at 05:00. */
export const CHECKPOINT_TABLE = joinRows([
  'Aid station | Leg (km) | Total (km) | Cut-off | Crew | Drop bag',
  'Start | 0 | 0 | 05:00 | Yes | No',
  'Chapel | 6.2 | 6.2 | - | No | No',
  'Larch Refuge | 5.3 | 11.5 | 08:00 | No | No',
  'Ibex Pass | 11.6 | 23.1 | - | No | No',
  'Blue Lake | 11.5 | 34.6 | 13:30 | Yes | Yes',
  'Shepherd’s Hut | 6.1 | 40.7 | - | No | No',
  'Old Sawmill | 5.4 | 46.1 | 17:15 | No | No',
  'Col du Grand Belvédère | 11.6 | 57.7 | 21:30 | Yes | No',
  'Finish | 11.5 | 69.2 | 01:00 | Yes | No',
]);

export const FINISHER_SPLITS = joinRows([
  'Point | Bib 112 | Bib 340 | Bib 78',
  'Larch Refuge | 1:41:10 | 2:02:45 | 1:55:00',
  'Ibex Pass | 3:58:20 | 4:51:05 | 4:40:30',
  'Blue Lake | 5:32:00 | 6:58:40 | 7:12:15',
  'Finish | 11:48:31 | 14:55:02 | DNF',
]);
