import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { deviceContactReader } from './deviceContactReader';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}));

it('reports limited access, which iOS also calls granted', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });

  expect(await deviceContactReader.requestPermission()).toBe('limited');
});

it('tolerates a contact with missing names and numbers', async () => {
  Contact.getAllDetails.mockResolvedValue([
    { id: '1', fullName: null, phones: [{}, { number: '612345678' }] },
    { id: '2', fullName: 'Ana' },
  ]);

  expect(await deviceContactReader.listContacts()).toEqual([
    { id: '1', name: '', phoneNumbers: ['612345678'] },
    { id: '2', name: 'Ana', phoneNumbers: [] },
  ]);
});
