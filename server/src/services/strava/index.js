export {getActivity, getActivitySeries, listActivities} from './activities.js';
export {createLink, receiveCallback, startAuthorization} from './authorization.js';
export {getLink} from './getLink.js';
export {disconnectStrava} from './revocation.js';
export {runStravaMaintenance} from './runStravaMaintenance.js';
export {receiveWebhookEvent, verifyWebhook} from './webhookEvents.js';
