import { v4 as createUuid } from 'uuid';
import type {
  Address,
  AddressChanges,
  AddressWrite,
} from '../../src/core/api/api.types';
import type { AddressFields } from '../../src/modules/address/store/address.types';
import { getDistanceFt } from '../../src/shared/geo';
import {
  ApiFailure,
  type ApiState,
  type RouteContext,
  type Routes,
} from './api-state';

const MAX_CLOCK_LEAD_MS = 5 * 60_000;
const REVERSE_GEOCODE_RADIUS_FT = 300;

/** Stores `write` without comparing times, and creates or deletes its shared entry. */
export function storeAddress(
  state: ApiState,
  { id, ownerId }: { id: string; ownerId: string },
  write: AddressWrite & AddressFields,
): Address {
  const previous = state.addressRows.get(id)?.address;
  const shared = write.shared ?? previous?.shared ?? false;
  let sharedEntryId = previous?.sharedEntryId ?? null;
  if (shared && !sharedEntryId) {
    sharedEntryId = createUuid();
    state.entryRows.set(sharedEntryId, {
      id: sharedEntryId,
      addressId: id,
      confirmerIds: new Set(),
      reporterIds: new Set(),
      lastConfirmedAt: null,
    });
  } else if (!shared && sharedEntryId) {
    state.entryRows.delete(sharedEntryId);
    sharedEntryId = null;
  }
  const address: Address = { ...write, id, ownerId, shared, sharedEntryId };
  state.addressRows.set(id, {
    ownerId,
    address,
    updatedAt: write.updatedAt,
    revision: ++state.revision,
  });
  return address;
}

function clampTime(state: ApiState, time: string) {
  const nowMs = state.getTimeMs();
  const isTooLate = Date.parse(time) > nowMs + MAX_CLOCK_LEAD_MS;
  return isTooLate ? new Date(nowMs).toISOString() : time;
}

function findOwnRow({ state, id, getUser }: RouteContext) {
  const { id: userId } = getUser();
  const row = state.addressRows.get(id);
  if (row && row.ownerId !== userId) {
    throw new ApiFailure(404, 'not_found');
  }
  return row;
}

export const addressRoutes: Routes = {
  'PUT /addresses/:id': context => {
    const { state, id, body, getUser } = context;
    const row = findOwnRow(context);
    const updatedAt = clampTime(state, body.updatedAt);
    if (!row || updatedAt > row.updatedAt) {
      const key = { id, ownerId: getUser().id };
      const shared = row?.address === null ? false : body.shared;
      return {
        status: 200,
        data: storeAddress(state, key, { ...body, shared, updatedAt }),
      };
    }
    if (!row.address) {
      throw new ApiFailure(410, 'address_deleted');
    }
    return { status: 200, data: row.address };
  },

  'DELETE /addresses/:id': context => {
    const { state, id, query, getUser } = context;
    const row = findOwnRow(context);
    const updatedAt = clampTime(state, String(query.updatedAt));
    if (!row || updatedAt > row.updatedAt) {
      state.entryRows.delete(row?.address?.sharedEntryId ?? '');
      state.addressRows.set(id, {
        ownerId: getUser().id,
        address: null,
        updatedAt,
        revision: ++state.revision,
      });
    } else if (row.address) {
      throw new ApiFailure(409, 'address_changed');
    }
    return { status: 204 };
  },

  'GET /addresses': ({ state, query, getUser }) => {
    const { id: userId } = getUser();
    const since = Number(query.since ?? 0);
    const rows = [...state.addressRows]
      .map(([id, row]) => ({ id, ...row }))
      .filter(row => row.ownerId === userId && row.revision > since)
      .sort((first, second) => first.revision - second.revision);
    const page = rows.slice(0, state.pageSize);
    const data: AddressChanges = {
      addresses: page.flatMap(row => row.address ?? []),
      deletedIds: page.filter(row => !row.address).map(row => row.id),
      cursor: String(page.at(-1)?.revision ?? since),
      hasMore: rows.length > page.length,
    };
    return { status: 200, data };
  },

  'GET /geocode': ({ state, query }) => ({
    status: 200,
    data: state.geocodeCandidates.filter(({ label }) =>
      label.toLowerCase().includes(String(query.q).toLowerCase()),
    ),
  }),

  'GET /geocode/reverse': ({ state, query }) => {
    const position = { lat: Number(query.lat), lng: Number(query.lng) };
    return {
      status: 200,
      data: state.geocodeCandidates.filter(
        candidate =>
          getDistanceFt(position, candidate) <= REVERSE_GEOCODE_RADIUS_FT,
      ),
    };
  },
};
