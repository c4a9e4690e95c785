import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {findFreePort} from '../../dev/backend/findFreePort.js';

const CONFIG_PATH = path.join(import.meta.dirname, '../../deploy/nginx.conf');
const CERTIFICATE_ARGUMENTS =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=ridgepace.test ' +
  '-addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem';

/** Runs deploy/nginx.conf on loopback. Only its paths and addresses are replaced. */
export async function startNginx(port, upstreamPorts) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'ridgepace-nginx-'));
  const readFile = name => fs.readFileSync(path.join(directory, name), 'utf8');
  execFileSync('openssl', CERTIFICATE_ARGUMENTS.split(' '), {cwd: directory, stdio: 'pipe'});
  const configPath = path.join(directory, 'nginx.conf');
  fs.writeFileSync(
    configPath,
    fs
      .readFileSync(CONFIG_PATH, 'utf8')
      .replace(/\/(run|var\/log\/nginx|etc\/ssl\/ridgepace)\//g, `${directory}/`)
      .replace(/:400([12])\b/g, (_, number) => `:${upstreamPorts[number - 1]}`)
      .replace(/listen \[::\].*/g, '')
      .replace('listen 80', `listen 127.0.0.1:${await findFreePort()}`)
      .replace('listen 443', `listen 127.0.0.1:${port}`),
  );
  const child = spawn('nginx', ['-c', configPath, '-g', 'daemon off;'], {stdio: 'inherit'});
  await once(child, 'spawn');
  while (!fs.existsSync(path.join(directory, 'nginx.pid'))) {
    if (child.exitCode !== null) throw new Error(`nginx exited with status ${child.exitCode}.`);
    await delay(20);
  }

  return {
    certificate: readFile('fullchain.pem'),
    readLogs: () => readFile('access.log') + readFile('error.log'),
    async close() {
      child.kill();
      await once(child, 'exit');
      fs.rmSync(directory, {recursive: true});
    },
  };
}
