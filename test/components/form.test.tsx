import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, screen, within} from '@testing-library/react-native';
import {Modal, View} from 'react-native';
import * as z from 'zod';
import {
  Button,
  DateField,
  FormScreen,
  FormSheet,
  MoneyField,
  PhoneField,
  QuantityField,
  TextField,
} from '../../src/components';
import {useZodForm} from '../../src/hooks/use-zod-form';
import {
  daySchema,
  moneySchema,
  nameSchema,
  phoneSchema,
  positiveQuantitySchema,
} from '../../src/models/common.model';
import {
  enterText,
  pressAndroidBack,
  pressButton,
  renderComponent,
} from './render-component';

const schema = z.object({
  name: nameSchema,
  price: moneySchema.nullable(),
  quantity: positiveQuantitySchema,
  phone: phoneSchema.nullable(),
  day: daySchema,
});
const DEFAULT_VALUES = {
  name: 'Beras',
  price: 1000,
  quantity: 1000,
  phone: null,
  day: '2027-01-07',
};

function ExampleSheet(sheetProps) {
  const form = useZodForm(schema, DEFAULT_VALUES);
  const {control} = form;
  return (
    <FormSheet title="Example" form={form} {...sheetProps}>
      <TextField control={control} name="name" label="Name" />
      <MoneyField control={control} name="price" label="Price" />
      <QuantityField
        control={control}
        name="quantity"
        label="Quantity"
        unit="kg"
      />
      <PhoneField control={control} name="phone" label="Phone" />
      <DateField control={control} name="day" label="Day" />
      <Button label="Set price" onPress={() => form.setValue('price', 25000)} />
    </FormSheet>
  );
}

function renderSheet(onSubmit = jest.fn()) {
  const onClose = jest.fn();
  const controls = renderComponent(
    <ExampleSheet onSubmit={onSubmit} onClose={onClose} />,
  );
  return {onSubmit, onClose, controls};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('fields', () => {
  test.each([
    ['Name', '  Gula Pasir ', {name: 'Gula Pasir'}],
    ['Price', 'Rp17.500,-', {price: 17500}],
    ['Price', '', {price: null}],
    ['Quantity', '0,25', {quantity: 250}],
    ['Phone', '0812-3456-7890', {phone: '+6281234567890'}],
  ])('%s submits %p as %j', async (label, text, expected) => {
    const {onSubmit} = renderSheet();
    await enterText(label, text);
    await pressButton('Simpan');
    expect(onSubmit).toHaveBeenCalledWith({...DEFAULT_VALUES, ...expected});
  });

  test.each([
    ['Name', '   ', /Wajib diisi/],
    ['Price', '12x', /Angka tidak terbaca/],
    ['Quantity', '', /Wajib diisi/],
    ['Quantity', '0', /Harus lebih dari 0/],
    ['Phone', '0812', /9 sampai 15 angka/],
  ])('%s refuses %p and names the cause', async (label, text, expected) => {
    const {onSubmit} = renderSheet();
    await enterText(label, text);
    await pressButton('Simpan');
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('a quantity keeps its text and shows how it was read', async () => {
    renderSheet();
    await enterText('Quantity', '1.250');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1.250');
    expect(screen.getByText('Dibaca 1,25 kg')).toBeOnTheScreen();
  });

  test('a value set by the form replaces typed text', async () => {
    renderSheet();
    await enterText('Price', '12x');
    await pressButton('Set price');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('25.000');
  });

  test('a date field shows the day chosen in the system picker', async () => {
    const {controls} = renderSheet();
    await pressButton('Day: 7 Jan 2027');
    await act(async () => controls.datePicker.selectDay('2026-12-31'));
    expect(screen.getByText('31 Des 2026')).toBeOnTheScreen();
  });
});

describe('FormSheet', () => {
  test('a failed save is shown and keeps the input', async () => {
    renderSheet(jest.fn().mockRejectedValue(new Error('Disk full')));
    await enterText('Name', 'Gula');
    await pressButton('Simpan');
    expect(screen.getByText(/Terjadi kesalahan/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gula');
  });

  test('Android back closes an unchanged form', async () => {
    const {onClose} = renderSheet();
    await pressAndroidBack();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a changed form asks inside its own Modal before it closes', async () => {
    const {onClose} = renderSheet();
    await enterText('Name', 'Gula');
    await pressButton('Batal');
    expect(
      within(screen.UNSAFE_getByType(Modal)).getByText('Buang perubahan?'),
    ).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
    await pressButton('Buang');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('Android back dismisses the question and keeps the form', async () => {
    const {onClose} = renderSheet();
    await enterText('Name', 'Gula');
    await pressButton('Batal');
    await pressAndroidBack();
    expect(screen.queryByText('Buang perubahan?')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('FormScreen', () => {
  const Stack = createNativeStackNavigator();

  function ExampleScreen({navigation}) {
    const form = useZodForm(schema, DEFAULT_VALUES);
    return (
      <FormScreen form={form} onSubmit={() => navigation.goBack()}>
        <TextField control={form.control} name="name" label="Name" />
      </FormScreen>
    );
  }

  async function renderChangedScreen() {
    const navigation = createNavigationContainerRef();
    renderComponent(
      <NavigationContainer
        ref={navigation}
        initialState={{routes: [{name: 'Home'}, {name: 'Form'}]}}>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={View} />
          <Stack.Screen name="Form" component={ExampleScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await enterText('Name', 'Gula');
    return navigation;
  }

  test('going back waits for the discard confirmation', async () => {
    const navigation = await renderChangedScreen();
    await act(async () => navigation.goBack());
    expect(navigation.getCurrentRoute().name).toBe('Form');
    await pressButton('Buang');
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  test('saving leaves without a question', async () => {
    const navigation = await renderChangedScreen();
    await pressButton('Simpan');
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });
});

test('repeats an amount that a half-width field would cut off', async () => {
  renderSheet();

  await enterText('Price', '1875500000');

  expect(screen.getByText('Dibaca Rp1.875.500.000')).toBeOnTheScreen();
});
