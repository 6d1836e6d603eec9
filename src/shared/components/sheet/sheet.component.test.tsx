import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Sheet } from './sheet.component';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('handles Android Back by calling onClose', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet isVisible title="Units" onClose={onClose} />, {
    wrapper: BottomSheetModalProvider,
  });
  const [, handleBack] = addListenerSpy.mock.lastCall;

  const isHandled = handleBack();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
