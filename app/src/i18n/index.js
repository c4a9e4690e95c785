import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import account from './en/account.json' with {type: 'json'};
import activities from './en/activities.json' with {type: 'json'};
import analysis from './en/analysis.json' with {type: 'json'};
import common from './en/common.json' with {type: 'json'};
import device from './en/device.json' with {type: 'json'};
import exercises from './en/exercises.json' with {type: 'json'};
import health from './en/health.json' with {type: 'json'};
import food from './en/food.json' with {type: 'json'};
import files from './en/files.json' with {type: 'json'};
import home from './en/home.json' with {type: 'json'};
import kit from './en/kit.json' with {type: 'json'};
import live from './en/live.json' with {type: 'json'};
import mental from './en/mental.json' with {type: 'json'};
import nutrition from './en/nutrition.json' with {type: 'json'};
import planExports from './en/planExports.json' with {type: 'json'};
import planTables from './en/planTables.json' with {type: 'json'};
import prediction from './en/prediction.json' with {type: 'json'};
import progress from './en/progress.json' with {type: 'json'};
import raceLinks from './en/raceLinks.json' with {type: 'json'};
import racePlan from './en/racePlan.json' with {type: 'json'};
import races from './en/races.json' with {type: 'json'};
import ranking from './en/ranking.json' with {type: 'json'};
import results from './en/results.json' with {type: 'json'};
import sharing from './en/sharing.json' with {type: 'json'};
import sources from './en/sources.json' with {type: 'json'};
import sync from './en/sync.json' with {type: 'json'};
import training from './en/training.json' with {type: 'json'};
import weather from './en/weather.json' with {type: 'json'};
import workouts from './en/workouts.json' with {type: 'json'};

const catalogues = {
  account,
  activities,
  analysis,
  common,
  device,
  exercises,
  health,
  food,
  files,
  home,
  kit,
  live,
  mental,
  nutrition,
  planExports,
  planTables,
  prediction,
  progress,
  raceLinks,
  racePlan,
  races,
  ranking,
  results,
  sharing,
  sources,
  sync,
  training,
  weather,
  workouts,
};

// Each catalogue's `errors` section maps error codes to messages. Codes are unique across catalogues.
const errors = Object.assign({}, ...Object.values(catalogues).map(catalogue => catalogue.errors));

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {en: {translation: {...catalogues, errors}}},
  // React renders text as text; exports escape for their own format.
  interpolation: {escapeValue: false},
});
