import {ActivityDetailScreen} from '../../screens/ActivityDetail/ActivityDetailScreen.jsx';
import {ActivityFormScreen} from '../../screens/ActivityForm/ActivityFormScreen.jsx';
import {ImportActivitiesScreen} from '../../screens/Sources/ImportActivitiesScreen.jsx';
import {ImportProgressScreen} from '../../screens/Sources/ImportProgressScreen.jsx';

export const sourcesScreens = {
  ImportActivities: ImportActivitiesScreen,
  ImportProgress: ImportProgressScreen,
  ActivityDetail: ActivityDetailScreen,
  ActivityForm: ActivityFormScreen,
};
