import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

import { logError } from '../../core/errors';
import { radius, sizes } from '../../theme';
import type { DatePickerProps } from '../datePicker';

// UIDatePicker's inline calendar does not shrink below this width.
const IOS_CALENDAR_WIDTH = 320;

function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      onValueChange: (_event, date) => props.onSelect(date),
      onDismiss: props.onDismiss,
      // A dialog that fails to open calls neither of the other callbacks.
      onError(error) {
        logError(error);
        props.onDismiss();
      },
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date').catch(logError);
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(props.value);
  return (
    <Portal>
      <Dialog visible onDismiss={props.onDismiss} style={styles.dialog}>
        <Dialog.Title numberOfLines={2} style={theme.fonts.titleMedium}>
          {props.title}
        </Dialog.Title>
        <DateTimePicker
          mode="date"
          display="inline"
          value={selectedDate}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          accentColor={theme.colors.primary}
          themeVariant={theme.dark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
        <Dialog.Actions>
          <Button contentStyle={styles.button} onPress={props.onDismiss}>
            Cancel
          </Button>
          <Button contentStyle={styles.button} onPress={() => props.onSelect(selectedDate)}>
            Done
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: IOS_CALENDAR_WIDTH,
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radius.sheet,
  },
  button: { minHeight: sizes.touchTarget, minWidth: 72 },
});
