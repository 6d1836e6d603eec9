import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type AccountSettings = Schemas['AccountSettings'];
export type Address = Schemas['Address'];
export type AddressChanges = Schemas['AddressChanges'];
export type AddressWrite = Schemas['AddressWrite'];
export type AuthResponse = Schemas['AuthResponse'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type GeocodeCandidate = Schemas['GeocodeCandidate'];
export type ImportJob = Schemas['ImportJob'];
export type ImportRow = Schemas['ImportRow'];
export type LinkAuthResponse = Schemas['LinkAuthResponse'];
export type SharedEntry = Schemas['SharedEntry'];
export type User = Schemas['User'];
