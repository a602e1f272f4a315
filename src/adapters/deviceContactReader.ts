import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import type { ContactPermission, ContactReader } from '@/dependencies/contactReader';
import { toPermissionState } from './permissionState';

function toContactPermission(response: ContactsPermissionResponse): ContactPermission {
  return response.accessPrivileges === 'limited' ? 'limited' : toPermissionState(response);
}

export const deviceContactReader: ContactReader = {
  getPermission: async () => toContactPermission(await getPermissionsAsync()),
  requestPermission: async () => toContactPermission(await requestPermissionsAsync()),
  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },
  async listContacts() {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return contacts.map((contact) => ({
      id: contact.id,
      name: contact.fullName ?? '',
      phoneNumbers: (contact.phones ?? []).flatMap((phone) => phone.number ?? []),
    }));
  },
};
