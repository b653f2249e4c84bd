import {createMemoryServer} from '../../dev/backend/memory-server';
import {expectScenarioToPass, SCENARIO_PATHS} from './scenario-files';

test.each(SCENARIO_PATHS)('%s ends in its expected figures', path =>
  expectScenarioToPass(createMemoryServer(), path),
);
