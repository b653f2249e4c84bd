import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {playScenario} from '../../dev/scenario/play-scenario';
import {scenarioSchema} from '../../dev/scenario/scenario.model';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

export const SCENARIO_PATHS = readdirSync(FIXTURE_DIRECTORY, {
  recursive: true,
}).filter(path => path.endsWith('.json'));

/** The part of `actual` that `expected` names. A figure that is left out counts as 0. */
function selectFigures(actual, expected) {
  if (typeof expected !== 'object') {
    return actual ?? 0;
  }
  return Object.fromEntries(
    Object.keys(expected).map(key => [
      key,
      selectFigures(actual?.[key], expected[key]),
    ]),
  );
}

export async function expectScenarioToPass(server, path) {
  const file = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, path), 'utf8'));
  const figures = await playScenario(server, scenarioSchema.parse(file));
  expect(figures.refusals).toBeUndefined();
  expect(selectFigures(figures, file.expect)).toEqual(file.expect);
}
