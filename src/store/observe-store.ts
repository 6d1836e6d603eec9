import type { Unsubscribe } from '../core/services';
import type { RootState } from './root-reducer';
import type { AppStore } from './store';

/** Calls `listener` when the selected value changes by reference. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
