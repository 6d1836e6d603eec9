export type { RootState } from './root-reducer';
export type { AppDispatch, AppStore, AppThunk } from './store';
