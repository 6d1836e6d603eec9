import type { AddressWrite, SharedEntry } from '../../src/core/api/api.types';
import { FEET_PER_MILE, getDistanceFt } from '../../src/shared/geo';
import { storeAddress } from './address.routes';
import {
  ApiFailure,
  type EntryRow,
  type RouteContext,
  type Routes,
} from './api-state';

const HIDING_REPORT_COUNT = 3;
const MAX_RESULT_COUNT = 50;

function buildEntry(context: RouteContext, row: EntryRow): SharedEntry {
  const { id: userId } = context.getUser();
  const address = context.state.addressRows.get(row.addressId)!.address!;
  return {
    id: row.id,
    contributorId: address.ownerId,
    contributorName: context.state.users.get(address.ownerId)!.displayName,
    sourceAddressId: address.id,
    street: address.street,
    lat: address.lat,
    lng: address.lng,
    geohash5: '',
    unitInfo: address.unitInfo,
    gateCode: address.gateCode,
    extraCodes: address.extraCodes,
    instructions: address.instructions,
    confirmations: row.confirmerIds.size,
    reports: row.reporterIds.size,
    status: row.reporterIds.size >= HIDING_REPORT_COUNT ? 'hidden' : 'active',
    lastConfirmedAt: row.lastConfirmedAt,
    updatedAt: address.updatedAt,
    isOwn: address.ownerId === userId,
    confirmedByMe: row.confirmerIds.has(userId),
    reportedByMe: row.reporterIds.has(userId),
  };
}

function listActiveEntries(context: RouteContext) {
  return [...context.state.entryRows.values()]
    .map(row => buildEntry(context, row))
    .filter(entry => entry.status === 'active');
}

function getVisibleEntry(context: RouteContext) {
  const row = context.state.entryRows.get(context.id);
  const entry = row && buildEntry(context, row);
  if (!row || !entry || (entry.status === 'hidden' && !entry.isOwn)) {
    throw new ApiFailure(404, 'not_found');
  }
  return { row, entry };
}

function getOtherUsersRow(context: RouteContext) {
  const { row, entry } = getVisibleEntry(context);
  if (entry.isOwn) {
    throw new ApiFailure(403, 'own_entry');
  }
  return row;
}

function updateOwnAddress(
  { state, getUser }: RouteContext,
  addressId: string,
  changes: Partial<AddressWrite>,
) {
  const address = state.addressRows.get(addressId)?.address;
  if (address?.ownerId !== getUser().id) {
    throw new ApiFailure(404, 'not_found');
  }
  const updatedAt = new Date(state.getTimeMs()).toISOString();
  return storeAddress(state, address, { ...address, ...changes, updatedAt });
}

export const entryRoutes: Routes = {
  'POST /entries': context => {
    const { sourceAddressId } = context.body;
    const address = updateOwnAddress(context, sourceAddressId, {
      shared: true,
    });
    const { entry } = getVisibleEntry({
      ...context,
      id: address.sharedEntryId!,
    });
    return { status: 201, data: entry };
  },

  'GET /entries': context => {
    const text = String(context.query.q).toLowerCase();
    const entries = listActiveEntries(context).filter(entry =>
      `${entry.street} ${entry.unitInfo}`.toLowerCase().includes(text),
    );
    return { status: 200, data: entries.slice(0, MAX_RESULT_COUNT) };
  },

  'GET /entries/nearby': context => {
    const { lat, lng, radiusMi = 2 } = context.query;
    const getDistance = (entry: SharedEntry) =>
      getDistanceFt({ lat: Number(lat), lng: Number(lng) }, entry);
    const entries = listActiveEntries(context)
      .filter(entry => getDistance(entry) <= Number(radiusMi) * FEET_PER_MILE)
      .sort((first, second) => getDistance(first) - getDistance(second));
    return { status: 200, data: entries.slice(0, MAX_RESULT_COUNT) };
  },

  'GET /entries/:id': context => ({
    status: 200,
    data: getVisibleEntry(context).entry,
  }),

  'PUT /entries/:id': context => {
    const { row } = getVisibleEntry(context);
    updateOwnAddress(context, row.addressId, context.body);
    return { status: 200, data: buildEntry(context, row) };
  },

  'DELETE /entries/:id': context => {
    const { row } = getVisibleEntry(context);
    updateOwnAddress(context, row.addressId, { shared: false });
    return { status: 204 };
  },

  'POST /entries/:id/confirm': context => {
    const row = getOtherUsersRow(context);
    row.confirmerIds.add(context.getUser().id);
    row.lastConfirmedAt = new Date(context.state.getTimeMs()).toISOString();
    return { status: 200, data: buildEntry(context, row) };
  },

  'POST /entries/:id/report': context => {
    getOtherUsersRow(context).reporterIds.add(context.getUser().id);
    return { status: 204 };
  },
};
