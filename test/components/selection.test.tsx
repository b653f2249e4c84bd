import {act, fireEvent, screen} from '@testing-library/react-native';
import {STAND_IN_PHOTO} from '../../dev/stand-ins/camera';
import {
  DataTable,
  DateRangePicker,
  FanButton,
  ListRow,
  PhotoPicker,
  SelectInput,
  SwipeRow,
  SwitchRow,
} from '../../src/components';
import {enterText, pressButton, renderComponent} from './render-component';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a long select is narrowed by its search box', async () => {
  const options = Array.from({length: 50}, (_, index) => ({
    value: index,
    label: `Book ${index}`,
  }));
  const onChange = jest.fn();
  renderComponent(
    <SelectInput label="Book" options={options} onChange={onChange} />,
  );
  await pressButton('Book: Pilih');
  await enterText('Cari', ' book 42');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith(42);
});

test('a custom range cannot end before it starts', async () => {
  const onChange = jest.fn();
  const controls = renderComponent(
    <DateRangePicker
      value={{from: '2026-01-05', to: '2026-01-07'}}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('radio', {checked: true}));
  await pressButton('Sampai: 7 Jan 2026');
  act(() => controls.datePicker.selectDay('2026-01-02'));
  await pressButton('Terapkan');
  expect(onChange).toHaveBeenCalledWith({from: '2026-01-02', to: '2026-01-02'});
});

test('a fan button runs the chosen action', async () => {
  const actions = ['Income', 'Expense'].map(label => ({
    label,
    icon: 'add',
    onPress: jest.fn(),
  }));
  renderComponent(<FanButton label="Add" actions={actions} />);
  await pressButton('Add');
  await pressButton(/Expense/);
  expect(actions[1].onPress).toHaveBeenCalledTimes(1);
});

test('a table row opens its record', async () => {
  const openRecord = jest.fn();
  renderComponent(
    <DataTable
      items={['Beras', 'Gula']}
      getKey={name => name}
      columns={[{title: 'Name', renderCell: name => name}]}
      getRowAction={name => () => openRecord(name)}
    />,
  );
  await pressButton('Gula');
  expect(openRecord).toHaveBeenCalledWith('Gula');
});

test('a closed swipe row exposes only its content', () => {
  renderComponent(
    <SwipeRow
      itemId="1"
      actions={[{label: 'Archive', icon: 'archive', onPress: jest.fn()}]}>
      <ListRow title="Beras" onPress={jest.fn()} />
    </SwipeRow>,
  );
  expect(screen.getByRole('button')).toHaveTextContent(/Beras/);
});

test('a switch row toggles when its label is pressed', () => {
  const onChange = jest.fn();
  renderComponent(
    <SwitchRow label="Auto-cut" value={false} onChange={onChange} />,
  );
  fireEvent.press(screen.getByText('Auto-cut'));
  expect(onChange).toHaveBeenCalledWith(true);
});

test('a photo picker reports the captured JPEG', async () => {
  const onAdd = jest.fn();
  renderComponent(<PhotoPicker label="Photo" uris={[]} onAdd={onAdd} />);
  await pressButton(/Tambah foto/);
  await pressButton('Ambil foto');
  expect(onAdd).toHaveBeenCalledWith(STAND_IN_PHOTO);
});
