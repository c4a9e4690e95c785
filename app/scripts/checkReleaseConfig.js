// Gradle and Xcode run this before a release build. react-native-config accepts any file, or none,
// and the resulting app would crash at launch, reach no server or publish a secret.
import fs from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import {parseEnv} from 'node:util';
import {z} from 'zod';

const releaseConfigSchema = z.strictObject({
  // Socket.IO would read a path as a namespace.
  API_URL: z.string().regex(/^https:\/\/[^\s/?#]+\/?$/, 'Expected an https origin without a path'),
  MAPBOX_PUBLIC_TOKEN: z
    .string()
    .regex(/^(pk\.\S+)?$/, 'Expected a public token, which starts with "pk."')
    .optional(),
  PRIVACY_POLICY_URL: z
    .string()
    .regex(/^(https:\/\/\S+)?$/, 'Expected an https URL')
    .optional(),
});

function exitWithError(message) {
  // Xcode lists lines with this prefix as build errors.
  process.stderr.write(`error: ${message}\n`);
  process.exit(1);
}

const configPath = path.resolve(import.meta.dirname, '..', process.env.ENVFILE || '.env');
if (!fs.existsSync(configPath))
  exitWithError(`${configPath} does not exist; see app/.env.example.`);

const {error} = releaseConfigSchema.safeParse(parseEnv(fs.readFileSync(configPath, 'utf8')));
if (error) exitWithError(`${configPath} is invalid for a release.\n${z.prettifyError(error)}`);
