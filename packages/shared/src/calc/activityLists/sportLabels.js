import {foldCell} from './listValues.js';

const joinPatterns = (...sources) => new RegExp(sources.join('|'));

// Stems of the activity types in Strava's and Garmin's languages, as `foldCell` returns them.
// Other sports are tested first, because "Skilanglauf" and "Ski de randonnée" contain a stem of ours.
const OTHER_SPORT_PATTERN = joinPatterns(
  'ride|bik|cycl|cicl|cyk|sykl|\\brad|rad$|radf|velo|vtt|bici|pedal|fiets|\\brit\\b|rower|kolar|pyora',
  'swim|schwimm|zwem|nata[ct]|nuot|\\bsim|svøm|pływ|plav|uint',
  'ski|esqui|\\bsci|nar[ct]i|lyz|hiiht|langlauf|snow|schnee|sneeuw|neige|nieve|neve|raquet',
  'skat|eislauf|schlittschuh|patin|pattin|schaats',
  'wheelchair|rollstuhl|fauteuil|ruedas|rodas|rolstoel|rotelle|cheval|moto|auto|voile|kayak',
  'other sport|trans(ition|port)|^car$|riding|mtb|canoe|paddl|sail|surf|golf|driv|reit(en|sport)|pferd',
  'вел|заезд|плав|лыж|ライド|バイク|サイクリング|スイム|水泳|スキー|トランジ|[骑騎]|游泳|滑雪|라이딩|수영',
);
const HIKE_PATTERN = joinPatterns(
  'hik|trek|mountaineer|wander|bergsteig|randonn|sender|excursi|escursi|alpinis|montan(h)?ism',
  '^trilha|bergwandel|vandr|fottur|fjell|wedrow|piesz|turistik|vaell|patik|mendaki',
  'хаик|поход|пеш|ハイキング|ハイク|登山|徒步|健行|[远遠]足|하이킹|등산',
);
const RUN_PATTERN = joinPatterns(
  'run(?![dg])|jog|trail|lauf|course|carrera|corr[ei]|corsa|hardlo|loopband|loopsessie|l[oø]p|løb|bieg|\\bbeh',
  'treadmill|cinta|tapis|esteira|passadeira|mølle',
  'juoks|futas|kosu|\\b(ber)?lari|бег|ラン|トレッドミル|跑|달리기|러닝',
);
// Tested last, because some names of hiking contain a word for walking.
const WALK_OR_GYM_PATTERN = joinPatterns(
  'walk|geh|spazier|marche|camin|cammin|passeggi|paseo|wandel|promenad|gang|gatur|spacer|chod|chuz|kavel',
  'train|entrain|entren|trein|allenament|workout|yoga|kraft|muscul|fuerza|cardio|row|ruder|remo|aviron',
  'ходьб|тренир|ウォー[クキ]|トレーニング|ワークアウト|步行|健走|걷기',
);
const TRAIL_PATTERN = /trail|trilha|terrang|terreng|polku|треил|トレイル|越野|트레일/;
const INDOOR_PATTERN = joinPatterns(
  'treadmill|indoor|[vw]irtu|band|b[aå]nd|tapis|cinta|esteira|passadeira|interi[eo]|mølle|biezni|matto',
  'дорожк|виртуал|トレッドミル|バーチャル|屋内|跑步[机機]|室[内內]|[虚虛][拟擬]|트레드밀|가상',
);
const STADIUM_PATTERN = /track|bahn|pist[ae]|baan|\bban[ae]|стадион|トラック|操[场場]/;

/**
 * Reads a translated activity type as `{sport, isIndoor, isStadium}`. `sport` is 'run', 'trail', 'hike',
 * 'other' or, for an unknown label, null.
 */
export function classifySportLabel(label) {
  const text = foldCell(label);
  let sport = null;
  if (OTHER_SPORT_PATTERN.test(text)) sport = 'other';
  else if (HIKE_PATTERN.test(text)) sport = 'hike';
  else if (RUN_PATTERN.test(text)) sport = TRAIL_PATTERN.test(text) ? 'trail' : 'run';
  else if (WALK_OR_GYM_PATTERN.test(text)) sport = 'other';
  return {sport, isIndoor: INDOOR_PATTERN.test(text), isStadium: STADIUM_PATTERN.test(text)};
}

/** `classifySportLabel` with a cache, for the rows of one list. */
export function createLabelClassifier() {
  const resultsByLabel = new Map();
  return function classifyLabel(label) {
    if (!resultsByLabel.has(label)) resultsByLabel.set(label, classifySportLabel(label));
    return resultsByLabel.get(label);
  };
}
