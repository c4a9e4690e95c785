import {LiveRaceScreen} from '../../screens/LiveRace/LiveRaceScreen.jsx';

export const liveScreens = {LiveRace: LiveRaceScreen};
