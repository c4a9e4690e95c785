import {EventEmitter, once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

const DELIVERY_TIMEOUT_MS = 30_000;

async function parseMessage(stream) {
  const {to, subject, text, html} = await PostalMime.parse(await buffer(stream));
  const url = text.match(/https?:\/\/\S+/)?.[0];
  const token = url && new URLSearchParams(new URL(url).hash.slice(1)).get('token');
  return {to: to[0].address, subject, text, html, url, token};
}

/** A local SMTP server that keeps each message as `{to, subject, text, html, url, token}`. */
export async function startFakeMailServer() {
  const messages = [];
  const takenMessages = new Set();
  const events = new EventEmitter();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, acknowledge) {
      parseMessage(stream).then(message => {
        messages.push(message);
        events.emit('message');
        acknowledge();
      }, acknowledge);
    },
  });
  // A client that disconnects mid-message must not crash the process.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const {port} = smtpServer.server.address();

  /** Waits for the oldest message to `email` that no earlier call has returned. */
  async function takeMessage(email, signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS)) {
    const message = messages.find(item => item.to === email && !takenMessages.has(item));
    if (!message) return once(events, 'message', {signal}).then(() => takeMessage(email, signal));
    takenMessages.add(message);
    return message;
  }

  return {
    port,
    messages,
    takeMessage,
    environment: {SMTP_URL: `smtp://127.0.0.1:${port}`},
    controls: {listMailMessages: () => messages},
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
