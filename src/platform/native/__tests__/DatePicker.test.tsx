import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { pressButton } from '../../../../test/pages/controls';
import { lightTheme } from '../../../theme';
import { DatePicker } from '../DatePicker';

jest.useFakeTimers();

const INITIAL_DATE = new Date(2027, 0, 8, 11, 4);
const PICKED_DATE = new Date(2027, 0, 3, 11, 4);
const PICK_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 660 } };

async function openPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
  await renderAsync(
    <PaperProvider theme={lightTheme}>
      <DatePicker title="Date the fire arrived" value={INITIAL_DATE} {...handlers} />
    </PaperProvider>,
  );
  return handlers;
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  it('opens the dialog on the current value', async () => {
    await openPicker('android');

    expect(getDialogOptions()).toMatchObject({ mode: 'date', value: INITIAL_DATE });
  });

  it('selects the picked date', async () => {
    const { onSelect } = await openPicker('android');

    getDialogOptions().onValueChange(PICK_EVENT, PICKED_DATE);

    expect(onSelect).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('is dismissed when the dialog fails to open', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { onDismiss } = await openPicker('android');

    getDialogOptions().onError(new Error('not attached to an Activity'));

    expect(onDismiss).toHaveBeenCalled();
  });

  it('closes the dialog when it is unmounted', async () => {
    await openPicker('android');

    await screen.unmountAsync();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  it.each([
    ['Done', [[PICKED_DATE]]],
    ['Cancel', []],
  ])('selects a tapped day only on Done, given %s', async (buttonName, expectedCalls) => {
    const { onSelect } = await openPicker('ios');

    await fireEventAsync(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      PICK_EVENT,
      PICKED_DATE,
    );
    await pressButton(buttonName);

    expect(onSelect.mock.calls).toEqual(expectedCalls);
  });
});
