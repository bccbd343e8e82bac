import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { settleApp } from './renderApp';

/** Emits the native events of a keyboard whose top edge is at `screenY`. */
export async function openKeyboard(screenY = 500) {
  const event = { endCoordinates: { screenX: 0, screenY, width: 390, height: 300 } };
  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', event);
    DeviceEventEmitter.emit('keyboardDidShow', event);
  });
  await settleApp();
}
