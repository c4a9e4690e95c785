import fs from 'node:fs/promises';
import path from 'node:path';

// Playwright empties the output directory before each run.
const getLogPath = testInfo => path.join(testInfo.project.outputDir, 'routes.jsonl');

/** Runs in the page. */
function describeNavigation() {
  const {navigationRef} = window.phone;
  const listRouteNames = state =>
    state.routeNames.flatMap(name => {
      const nestedState = state.routes.find(route => route.name === name)?.state;
      return nestedState ? listRouteNames(nestedState) : [name];
    });
  return {
    capturedName: navigationRef.getCurrentRoute().name,
    registeredNames: listRouteNames(navigationRef.getRootState()),
  };
}

export async function logCapturedRoute(page, testInfo) {
  const entry = await page.evaluate(describeNavigation);
  await fs.mkdir(testInfo.project.outputDir, {recursive: true});
  await fs.appendFile(getLogPath(testInfo), `${JSON.stringify(entry)}\n`);
}

/** Resolves to one `{capturedName, registeredNames}` for each capture of this run. */
export async function readRouteLog(testInfo) {
  const text = await fs.readFile(getLogPath(testInfo), 'utf8');
  return text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
