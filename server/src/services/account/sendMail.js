import nodemailer from 'nodemailer';

// Short enough for the app, whose requests time out after 15 s, to receive the failure.
const SMTP_TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 8000,
  socketTimeout: 10_000,
};

/** Resolves to whether the SMTP server accepted `message`, and logs a failure. */
export async function sendMail({config, logger}, message) {
  try {
    await nodemailer
      .createTransport({url: config.mail.smtpUrl, ...SMTP_TIMEOUTS_MS})
      .sendMail({from: config.mail.from, ...message});
    return true;
  } catch (error) {
    // The error message may quote the recipient, so only the codes are logged.
    logger.warn({code: error.code, responseCode: error.responseCode}, 'SMTP delivery failed');
    return false;
  }
}
