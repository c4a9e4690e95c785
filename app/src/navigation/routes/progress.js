import {MentalLogScreen} from '../../screens/MentalLog/MentalLogScreen.jsx';

export const progressScreens = {MentalLog: MentalLogScreen};
