import { TextInput } from 'react-native';

import './textInput.css';

/** Adds the method that a bottom sheet's text input calls on blur and react-native-web lacks. */
export function completeTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
}
