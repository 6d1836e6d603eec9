import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AddressFields } from '../modules/address/store/address.types';

export type TabParamList = {
  Addresses: undefined;
  Map: undefined;
  Hub: undefined;
};

export type AddressEditorParams =
  | { mode: 'create' }
  | { mode: 'edit'; addressId: string }
  /** A new address at the driver's position, with the code field focused. */
  | { mode: 'currentPosition' }
  /** An imported row that has no coordinates yet. */
  | {
      mode: 'importDraft';
      draftId: string;
      fields: Omit<AddressFields, 'lat' | 'lng'>;
    };

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  CheckEmail: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddressDetail: { addressId: string };
  AddressEditor: AddressEditorParams;
  Drive: undefined;
  SharedDetail: { entryId: string };
  Settings: undefined;
  Password: undefined;
  Privacy: undefined;
  Import: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
