import { Alert } from 'react-native';
import type { Dialogs } from '../dialogs';

export const nativeDialogs: Dialogs = {
  requestConfirmation({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
        ],
        // On Android, the back button and a tap outside the dialog call only `onDismiss`.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
