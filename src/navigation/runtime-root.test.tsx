import {act, render} from '@testing-library/react-native';
import {ErrorBoundary} from 'react-error-boundary';
import {RuntimeRoot} from './runtime-root';

jest.mock('./session-gate', () => ({SessionGate: () => null}));

function renderRuntime(runtime) {
  return render(
    <ErrorBoundary fallback={null}>
      <RuntimeRoot runtime={runtime} />
    </ErrorBoundary>,
  );
}

test('a runtime starts only after the previous one has stopped', async () => {
  let resolveStop;
  const stopPromise = new Promise(resolve => (resolveStop = resolve));
  const nextRuntime = {start: jest.fn(async () => {}), stop: jest.fn()};
  renderRuntime({start: async () => {}, stop: () => stopPromise}).unmount();

  renderRuntime(nextRuntime);
  await act(async () => {});
  expect(nextRuntime.start).not.toHaveBeenCalled();

  await act(async () => resolveStop());
  expect(nextRuntime.start).toHaveBeenCalledTimes(1);
});
