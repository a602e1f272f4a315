import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

/** Either would cover a sheet or a dialog that is opening. */
export function dismissKeyboardAndToast(): void {
  Keyboard.dismiss();
  Toast.hide();
}
