// The words of organisers' tables. Patterns apply to the result of `normalizeName`.

/** Matches a word that begins with one of `prefixes`, one of `words`, or one of `ideograms` anywhere. */
function createPattern({prefixes = '', words = '', ideograms = ''}) {
  const splitTerms = text => text.normalize('NFKD').split(/\s+/).filter(Boolean);
  const terms = [
    ...splitTerms(prefixes).map(prefix => `\\b${prefix}\\w*`),
    ...splitTerms(words).map(word => `\\b${word}\\b`),
    ...splitTerms(ideograms),
  ];
  return new RegExp(terms.join('|').replaceAll('_', ' ?'));
}

// "_" stands for an optional space.
const TERMS = {
  name: {
    prefixes: `station check_point point punt ponto location landmark ravit avitualla ristor verpfleg
      localit lugar control poste abastec kontroll standort`,
    words: 'name nom nombre nome naam aid place lieu ort site local luogo cp vp',
    ideograms: '名 地点 エイド 站',
  },
  distance: {
    prefixes: 'dist kilomet mileage entfernung afstand strecke',
    words: 'km kms mi mile miles pk',
    ideograms: '距離 距离 里程 公里',
  },
  cumulative: {
    prefixes: 'cum acum total gesamt progressiv overall from_start depuis_le_depart',
    ideograms: '累 積算',
  },
  leg: {
    prefixes: `segment section inter abschnitt partiel parzial parcial tramo tratt troncon teilstrecke
      prev preced between etap from_last`,
    words: 'leg seg split',
    ideograms: '区間 区间 分段',
  },
  next: {prefixes: 'next suivant prochain nachst siguiente prossim', ideograms: '次'},
  altitude: {prefixes: 'alti elev hohe quota cota height', words: 'alt', ideograms: '標高 海拔'},
  otherNumber: {
    prefixes: `gain loss climb ascen descen deniv desniv disliv aufstieg abstieg hohenmeter vert remain
      restant to_go to_finish latitud longitud rank classement`,
    words: 'd hm ft feet lat lon pace',
    ideograms: '爬升 下降 獲得 残',
  },
  kilometres: {prefixes: 'kilomet', words: 'km kms', ideograms: '公里'},
  miles: {words: 'mi mile miles mileage'},
  cutoff: {
    prefixes: `cut_off barri clos ferm cierre corte cancell chiusura limit zeitlimit schluss karenz
      spatest deadline tancament barreira fecho reptid tijdslimiet durchlaufzeit tempo_massim
      (temps|tiempo|tempo)_max max_time`,
    words: 'cut cot bh tall',
    ideograms: '関門 制限 关门',
  },
  otherTime: {
    prefixes: `open ouvert apertura offn first fastest lead front premier primer primo erste schnellst
      rapide winner earl average expect estimat predict goal target plan margin leave_by arrival`,
    words: 'pace avg eta',
    ideograms: '先頭 最快',
  },
  elapsed: {prefixes: 'elapsed race_time temps_de_course tiempo dur laufzeit', words: 'hours hrs'},
  clock: {
    prefixes: 'clock time_of_day uhr orario horaire',
    words: 'heure hora',
    ideograms: '時刻 関門時',
  },
  time: {prefixes: 'time temp zeit passage arriv entr ankunft llegada chip gun', words: 'in'},
  departure: {prefixes: 'depart leave sortie salida uscita abgang', words: 'out'},
  day: {words: 'day date jour tag datum dia fecha giorno data', ideograms: '日付'},
  pass: {
    words: String.raw`(loop|lap|pass|boucle|tour|runde|giro|vuelta)_\d out(bound)? in(bound)? back return
      aller retour hin(weg)? ruck(weg)? ida vuelta andata ritorno`,
    ideograms: '往路 復路',
  },
  rate: {prefixes: 'pace speed vitesse allure ritmo gap behind ecart', words: 'min_km min_mi km_h'},
  stop: {prefixes: 'stop pause arret repos sosta parada aufenthalt', words: 'rest'},
  note: {prefixes: 'note nota notiz comment remar bemerk hinweis observa detail', words: 'info'},
  services: {prefixes: 'servi facilit amenit feature access', words: 'type'},
  hasCrewAccess: {
    prefixes: 'crew assist asist accompagn betreu support handler apoio',
    ideograms: 'サポート アシスタント',
  },
  hasDropBag: {
    prefixes: 'drop_bag bolsa borsa bossa beutel gepack wechsel',
    words: 'drop drops bag bags sac sacs sacca saco',
    ideograms: 'ドロップ 换装 存包',
  },
  hasPacer: {prefixes: 'pacer pacing liebre', ideograms: 'ペーサー'},
  hasWater: {words: 'water eau agua acqua wasser aigua', ideograms: '水'},
  negation: {
    words: 'n no not non none nein nao nee nej false faux falsch sans sin kein keine pas 0',
  },
  start: {words: 'start depart salida partenza partida sortida', ideograms: 'スタート 起点'},
  finish: {
    words: 'finish arrivee ziel meta llegada arrivo traguardo chegada arribada mal',
    ideograms: 'フィニッシュ ゴール 终点',
  },
};

export const PATTERNS = Object.fromEntries(
  Object.entries(TERMS).map(([topic, terms]) => [topic, createPattern(terms)]),
);

export const FLAG_NAMES = ['hasCrewAccess', 'hasDropBag', 'hasPacer', 'hasWater'];
const HEADER_TOPICS = [
  ...['name', 'distance', 'cumulative', 'leg', 'altitude', 'otherNumber', 'cutoff', 'otherTime'],
  ...['elapsed', 'clock', 'time', 'stop', 'note', 'services', ...FLAG_NAMES],
];

export const isHeaderTerm = key => HEADER_TOPICS.some(topic => PATTERNS[topic].test(key));

// From Monday, in English, French, German, Spanish, Italian, Portuguese, Dutch, Catalan and Swedish.
const WEEKDAY_NAMES = [
  'monday lundi montag lunes lunedi segunda maandag dilluns mandag 月',
  'tuesday mardi dienstag martes martedi terca dinsdag dimarts tisdag 火',
  'wednesday weds mercredi mittwoch miercoles mercoledi quarta woensdag dimecres onsdag 水',
  'thursday jeudi donnerstag jueves giovedi quinta donderdag dijous torsdag 木',
  'friday vendredi freitag viernes venerdi sexta vrijdag divendres fredag 金',
  'saturday samedi samstag sabado sabato zaterdag dissabte lordag 土',
  'sunday dimanche sonntag domingo domenica zondag diumenge sondag 日',
].map(names => names.split(' '));

/** The weekdays, with 0 for Monday, that `word` can abbreviate. "do" is Thursday or Sunday. */
export function listWeekdayIndexes(word) {
  if (/^[a-z]$/.test(word)) return [];
  return WEEKDAY_NAMES.flatMap((names, index) =>
    names.some(name => name.startsWith(word)) ? index : [],
  );
}
