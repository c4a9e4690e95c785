import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {i18n} from '../../app/src/i18n/index.js';
import {readAppFile, resolveAppPath} from './appProject.js';

const SELECTOR_PATTERN = /(?<=^[ -]*(?:tapOn|assertVisible|visible|text|LABEL): )[^${].*/gm;

const listMessages = node =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(listMessages);
const messages = listMessages(i18n.getResourceBundle('en', 'translation'));
const flowPaths = fs
  .readdirSync(resolveAppPath('.maestro'), {recursive: true})
  .filter(flowPath => flowPath.endsWith('.yaml') && flowPath !== 'config.yaml');

test.each(flowPaths)('the Maestro flow %s uses existing labels and files', flowPath => {
  const flow = readAppFile(`.maestro/${flowPath}`);
  const unknownLabels = (flow.match(SELECTOR_PATTERN) ?? []).filter(
    selector => !messages.some(message => new RegExp(`^${selector}$`).test(message)),
  );
  const absentFiles = (flow.match(/\S+\.yaml$/gm) ?? []).filter(
    filePath => !fs.existsSync(resolveAppPath('.maestro', path.dirname(flowPath), filePath)),
  );
  expect({unknownLabels, absentFiles}).toEqual({unknownLabels: [], absentFiles: []});
  expect(flow).toContain('appId: com.ridgepace.app\n');
});
