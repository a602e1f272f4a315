import type { PermissionState } from './permission';

/** `limited` is iOS access to the contacts that the user selected. */
export type ContactPermission = PermissionState | 'limited';

export interface PhoneContact {
  id: string;
  name: string;
  phoneNumbers: string[];
}

export interface ContactReader {
  getPermission(): Promise<ContactPermission>;
  requestPermission(): Promise<ContactPermission>;
  /** Lets the user add contacts to a `limited` permission. */
  presentAccessPicker(): Promise<void>;
  listContacts(): Promise<PhoneContact[]>;
}
