import nodemailer from 'nodemailer';
import {ApiError} from '../../ApiError.js';

// Short enough for the app, whose requests time out after 15 s, to receive the failure.
const SMTP_TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 8000,
  socketTimeout: 10_000,
};

/** Rejects with a 503 ApiError when the SMTP server does not accept `message`. */
export async function sendMail({config, logger}, message) {
  try {
    await nodemailer
      .createTransport({url: config.mail.smtpUrl, ...SMTP_TIMEOUTS_MS})
      .sendMail({from: config.mail.from, ...message});
  } catch (error) {
    // The error message may quote the recipient, so only the codes are logged.
    logger.warn({code: error.code, responseCode: error.responseCode}, 'SMTP delivery failed');
    throw new ApiError(503, 'mailUnavailable', 'The SMTP server did not accept the message.');
  }
}

/** For a request that must succeed during an SMTP outage. `sendMail` logs the failure. */
export function sendMailInBackground(context, message) {
  sendMail(context, message).catch(() => {});
}
