import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { rootReducer, type RootState } from './root-reducer';

export interface ThunkDependencies {
  /** Resolves when the current state is on disk. Rejects when the write fails. */
  flushStorage(): Promise<void>;
  requestSync(): void;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(dependencies: ThunkDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every address on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
