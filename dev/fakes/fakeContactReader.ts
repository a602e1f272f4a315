import type { ContactPermission, ContactReader, PhoneContact } from '@/dependencies/contactReader';
import type { FakeDevice } from './fakeDevice';

const CONTACTS: PhoneContact[] = [
  { id: '1', name: 'Ángela Prieto', phoneNumbers: ['611 22 33 01'] },
  { id: '2', name: 'Lucía Herrera', phoneNumbers: ['+34 612 34 56 00'] },
  { id: '3', name: 'Bernardo Núñez', phoneNumbers: ['0034 611 22 33 02'] },
  { id: '4', name: 'Zoe Campos', phoneNumbers: ['*264', '611223303'] },
  { id: '5', name: 'Marisol (Coco)', phoneNumbers: ['+52 1 222 123 4567'] },
  { id: '6', name: 'Ramiro Gil', phoneNumbers: ['611 22 33 0'] },
  { id: '7', name: 'Solo Correo', phoneNumbers: [] },
];

export function createFakeContactReader(device: FakeDevice): ContactReader {
  let sharedContactCount = 2;

  async function getPermission(): Promise<ContactPermission> {
    return device.getState().contacts;
  }

  return {
    getPermission,
    requestPermission: getPermission,
    async presentAccessPicker() {
      sharedContactCount += 2;
    },
    listContacts: async () =>
      (await getPermission()) === 'limited' ? CONTACTS.slice(0, sharedContactCount) : CONTACTS,
  };
}
