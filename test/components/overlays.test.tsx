import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Keyboard, Modal} from 'react-native';
import {ActionSheet, Button, Dialog, Sheet} from '../../src/components';
import {useConfirm} from '../../src/context/notice.context';
import {i18n} from '../../src/locales';
import {AppError} from '../../src/utils/app-error';
import {
  pressAndroidBack,
  pressButton,
  renderComponent,
} from './render-component';

const onClose = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

describe('Dialog', () => {
  function ConfirmingDialog() {
    const confirm = useConfirm();
    return (
      <Dialog
        title="Title"
        message="Message"
        footer={
          <Button label="Ask" onPress={() => confirm({title: 'Sure?'})} />
        }
        onClose={onClose}
      />
    );
  }

  beforeEach(() => {
    renderComponent(<ConfirmingDialog />);
  });

  test('shows its title and message', () => {
    expect(screen.getByRole('heading', {name: 'Title'})).toBeVisible();
    expect(screen.getByText('Message')).toBeVisible();
  });

  test("closes on Android's back action", async () => {
    await pressAndroidBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("closes on VoiceOver's escape gesture", () => {
    fireEvent(screen.getByText('Message'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('stays open when the back action cancels a confirmation', async () => {
    fireEvent.press(screen.getByText('Ask'));
    expect(screen.getByText('Sure?')).toBeVisible();

    await pressAndroidBack();

    expect(screen.queryByText('Sure?')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('ActionSheet', () => {
  function Menu({onPress}) {
    const [isOpen, setIsOpen] = useState(true);
    return (
      isOpen && (
        <ActionSheet
          title="Menu"
          actions={[{label: 'Archive', icon: 'archive', onPress}]}
          onClose={() => setIsOpen(false)}
        />
      )
    );
  }

  test('closes and runs the chosen action', async () => {
    const onPress = jest.fn();
    renderComponent(<Menu onPress={onPress} />);

    await pressButton(/Archive/);

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Menu')).toBeNull();
  });

  test('shows a failure that arrives after it has closed', async () => {
    const error = new AppError('saveFailed', 'The disk is full');
    renderComponent(<Menu onPress={() => Promise.reject(error)} />);

    await pressButton(/Archive/);

    expect(screen.getByText(i18n.t('notice.error'))).toBeVisible();
  });
});

describe('a second sheet on iOS', () => {
  function TwoSheets({placement}) {
    const [isSecondOpen, setIsSecondOpen] = useState(false);
    const secondSheet = isSecondOpen && (
      <Sheet title="Second" onClose={() => setIsSecondOpen(false)} />
    );
    return (
      <>
        {!(placement === 'chained' && isSecondOpen) && (
          <Sheet title="First" onClose={onClose}>
            <Button label="Open" onPress={() => setIsSecondOpen(true)} />
            {placement === 'nested' && secondSheet}
          </Sheet>
        )}
        {placement !== 'nested' && secondSheet}
      </>
    );
  }

  test.each([
    ['nested', 1],
    ['sibling', 1],
    ['chained', 0],
  ])('presents no Modal of its own when %s', async (placement, modalCount) => {
    renderComponent(<TwoSheets placement={placement} />);

    await pressButton('Open');

    expect(screen.getByText('Second')).toBeVisible();
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(modalCount);
  });

  test('closes alone', async () => {
    renderComponent(<TwoSheets placement="nested" />);
    await pressButton('Open');

    fireEvent(screen.getByText('Second'), 'accessibilityEscape');

    expect(screen.queryByText('Second')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});

test('a sheet blurs the field under it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  renderComponent(<Sheet title="Title" onClose={onClose} />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});
