import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import {onTestFinished} from 'vitest';
import {pollValue} from './sharingFixture.js';

/** A WebSocket text frame below 64 KB, with a mask of zero. */
function encodeFrame(text) {
  const {length} = Buffer.from(text);
  const lengthBytes = length < 126 ? [0x80 + length] : [0xfe, length >> 8, length % 256];
  return Buffer.concat([Buffer.from([0x81, ...lengthBytes, 0, 0, 0, 0]), Buffer.from(text)]);
}

/** The caller ends the request. Bytes that it writes follow the headers without framing. */
export function createUpgradeRequest(serverUrl) {
  return http.request(`${serverUrl}/socket.io/?EIO=4&transport=websocket`, {
    headers: {
      Connection: 'Upgrade',
      Upgrade: 'websocket',
      'Sec-WebSocket-Version': 13,
      'Sec-WebSocket-Key': randomBytes(16).toString('base64'),
    },
  });
}

/** A client that sends Socket.IO packets as given, and answers neither a ping nor a close frame. */
export async function openRawSocket(serverUrl) {
  const [, tcpSocket, head] = await once(createUpgradeRequest(serverUrl).end(), 'upgrade');
  onTestFinished(() => void tcpSocket.destroy());
  let receivedText = String(head);
  // An aborted connection is reset, which `isClosed` reports.
  tcpSocket.on('data', chunk => (receivedText += chunk)).on('error', () => {});

  const client = {
    isClosed: () => tcpSocket.destroyed,
    stopReading: () => tcpSocket.pause(),
    waitForText: text => pollValue(() => receivedText).toContain(text),
    waitUntilClosed: () => pollValue(client.isClosed).toBe(true),
    /** Resolves once `count` copies of `packet` are written, or the connection has closed. */
    sendPacket(packet, count = 1) {
      const frame = encodeFrame(packet);
      return new Promise(resolve =>
        tcpSocket.write(Buffer.alloc(frame.length * count, frame), resolve),
      );
    },
    async sendHandshake(auth, expectedText = '40{"sid"') {
      await client.sendPacket(`40${JSON.stringify(auth)}`);
      await client.waitForText(expectedText);
    },
  };
  await client.waitForText('pingInterval');
  return client;
}
