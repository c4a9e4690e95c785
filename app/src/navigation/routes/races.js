import {RaceDetailScreen} from '../../screens/RaceDetail/RaceDetailScreen.jsx';
import {RaceFormScreen} from '../../screens/RaceForm/RaceFormScreen.jsx';

export const racesScreens = {RaceDetail: RaceDetailScreen, RaceForm: RaceFormScreen};
