// Import this before any module of functions/src. It lets a test run that code in
// its own process, to change a limit or to race calls: the emulator would start
// one process for each concurrent call.
import {
  FUNCTIONS_SECRETS,
  getAdminEnvironment,
  getFunctionsSettings,
} from '../emulator/environment';

function resetEnvironment(): void {
  Object.assign(
    process.env,
    getAdminEnvironment(),
    getFunctionsSettings(),
    FUNCTIONS_SECRETS,
  );
}

resetEnvironment();

afterEach(resetEnvironment);
