import {createEmulatorServer} from '../../dev/backend/emulator-server';
import {expectScenarioToPass, SCENARIO_PATHS} from './scenario-files';

test.each(SCENARIO_PATHS)(
  '%s ends in its expected figures through the real rules',
  path => expectScenarioToPass(createEmulatorServer(), path),
);
