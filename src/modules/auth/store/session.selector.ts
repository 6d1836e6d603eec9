import type { RootState } from '../../../store/root-reducer';
import type { UserProfile } from './account.slice';
import type { SessionEndReason, SessionStatus } from './session.slice';

export function selectSessionStatus(state: RootState): SessionStatus {
  return state.session.status;
}

export function selectSessionEndReason(
  state: RootState,
): SessionEndReason | null {
  return state.session.endReason;
}

export function selectIsStartedByLink(state: RootState): boolean {
  return state.session.isStartedByLink;
}

export function selectUser(state: RootState): UserProfile | null {
  return state.account.user;
}
