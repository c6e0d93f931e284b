import Toast from 'react-native-toast-message';

const LEAST_MS = 2000;
const MS_A_CHARACTER = 70;

export function showToast(message: string): void {
  Toast.show({ type: 'info', text1: message, visibilityTime: LEAST_MS + message.length * MS_A_CHARACTER });
}
