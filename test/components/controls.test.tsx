import {act, screen} from '@testing-library/react-native';
import {
  Amount,
  AppText,
  Button,
  Card,
  MoneyKeypad,
  QueryList,
  ScannerSheet,
} from '../../src/components';
import {FormatProvider} from '../../src/context/format.context';
import {useToday} from '../../src/hooks/use-today';
import {LIMITS} from '../../src/models/limits';
import {AppError} from '../../src/utils/app-error';
import {COLORS, FONTS} from '../../src/utils/theme';
import {enterText, pressButton, renderComponent} from './render-component';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Button', () => {
  test('a double tap runs a fast asynchronous action once', async () => {
    const onPress = jest.fn(async () => {});
    renderComponent(<Button label="Pay" onPress={onPress} />);
    await pressButton('Pay');
    act(() => jest.advanceTimersByTime(150));
    await pressButton('Pay');
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('a later tap runs the action again', async () => {
    const onPress = jest.fn(async () => {});
    renderComponent(<Button label="Pay" onPress={onPress} />);
    await pressButton('Pay');
    act(() => jest.advanceTimersByTime(1000));
    await pressButton('Pay');
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('a rejection is shown as a toast', async () => {
    const error = new AppError('numberTooLarge', 'amount > max');
    renderComponent(
      <Button label="Pay" onPress={() => Promise.reject(error)} />,
    );
    await pressButton('Pay');
    expect(screen.getByText('Angkanya terlalu besar.')).toBeOnTheScreen();
  });
});

describe('MoneyKeypad', () => {
  test('000 multiplies a rupiah amount by a thousand', async () => {
    const onChange = jest.fn();
    renderComponent(<MoneyKeypad value={50} onChange={onChange} />);
    await pressButton('000');
    expect(onChange).toHaveBeenCalledWith(50000);
  });

  test('a digit past the money limit is ignored', async () => {
    const onChange = jest.fn();
    renderComponent(<MoneyKeypad value={LIMITS.money} onChange={onChange} />);
    await pressButton('1');
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('QueryList', () => {
  function renderList(query) {
    renderComponent(
      <QueryList
        query={query}
        getKey={name => name}
        renderItem={name => <AppText>{name}</AppText>}
        empty={<AppText>Empty</AppText>}
      />,
    );
  }

  test('a pending query shows a skeleton', () => {
    renderList({});
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test.each([
    [[], 'Empty'],
    [['Beras'], 'Beras'],
  ])('data %j shows %p', (data, expected) => {
    renderList({data});
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a failed query offers a retry', async () => {
    const refetch = jest.fn();
    renderList({error: new Error('Read failed'), refetch});
    await pressButton('Coba lagi');
    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

describe('ScannerSheet', () => {
  async function renderScanner(permission) {
    const onScan = jest.fn();
    const controls = renderComponent(<></>);
    controls.camera.setConditions({permission});
    await screen.rerenderAsync(
      <ScannerSheet onScan={onScan} onClose={jest.fn()} />,
    );
    return {onScan, controls};
  }

  test('a code seen by the camera is reported', async () => {
    const {onScan, controls} = await renderScanner('requestable');
    await act(async () => controls.camera.showCode('8991234567890'));
    expect(onScan).toHaveBeenCalledWith('8991234567890');
  });

  test('a blocked camera offers the settings and a typed code', async () => {
    const {onScan} = await renderScanner('blocked');
    expect(
      screen.getByRole('button', {name: 'Buka pengaturan'}),
    ).toBeOnTheScreen();
    await enterText('Ketik kode', ' 899123 ');
    await pressButton('Pakai kode ini');
    expect(onScan).toHaveBeenCalledWith('899123');
  });
});

describe('native styles', () => {
  test.each(['light', 'dark'])('a colour class resolves in %s mode', mode => {
    renderComponent(<Card testID="card" />, {mode});
    expect(screen.getByTestId('card')).toHaveStyle({
      backgroundColor: COLORS[mode].surface,
    });
  });

  test('an amount uses the bundled font with tabular figures', () => {
    renderComponent(<Amount value={17500} />);
    expect(screen.getByText('Rp17.500')).toHaveStyle({
      fontFamily: FONTS.bold,
      fontVariant: ['tabular-nums'],
      fontSize: 15,
      lineHeight: 21,
    });
  });
});

test('useToday changes at midnight in the offset of the store', () => {
  function Today() {
    return <AppText>{useToday()}</AppText>;
  }
  jest.setSystemTime(Date.parse('2027-01-07T23:59:55+07:00'));
  renderComponent(
    <FormatProvider currency="IDR" utcOffsetMinutes={420}>
      <Today />
    </FormatProvider>,
  );
  expect(screen.getByText('2027-01-07')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(15_000));
  expect(screen.getByText('2027-01-08')).toBeOnTheScreen();
});
