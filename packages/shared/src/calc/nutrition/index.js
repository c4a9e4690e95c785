export {computeIntake} from './intake.js';
