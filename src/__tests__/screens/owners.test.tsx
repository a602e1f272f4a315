import { screen } from 'expo-router/testing-library';
import { createDatabasePath } from '@/__tests__/support/databaseFiles';
import {
  fillFields,
  pressControl,
  renderDemo,
  renderRoute,
  returnToForeground,
} from '@/__tests__/support/screens';
import { createTestApp } from '@/__tests__/support/testApp';
import { countPets } from '@/database/pets';
import { owners } from '@/database/schema';
import { createNodeSqlDriver } from '@dev/fakes/nodeSqlDriver';

it('reads the phone in the country chosen from the form', async () => {
  const app = await createTestApp();
  await renderRoute('/owners/new', app);

  await fillFields({ 'Nombre y apellidos': 'Ana', Teléfono: '044 222 123 4567' });
  await pressControl('España (+34)');
  await pressControl('México (+52)', 'radio');
  await pressControl('Guardar dueño');

  expect(await app.listRows(owners)).toMatchObject([{ phone: '+522221234567' }]);
});

it('says that a phone looks wrong for the country', async () => {
  await renderDemo('/owners/toby-owner');

  await pressControl('Editar dueño');
  await fillFields({ Teléfono: '612 345 67' });

  expect(screen.getByText(/No parece un número de España/)).toBeOnTheScreen();
});

it('calls the owner', async () => {
  const app = await renderDemo('/owners/toby-owner');

  await pressControl('Llamar a Lucía Herrera');

  expect(app.device.getState().openedUrls).toEqual(['tel:+34612345600']);
});

it('shows the unpaid total', async () => {
  await renderDemo('/owners/bruno-owner');

  expect(screen.getByText('50 €')).toBeOnTheScreen();
});

it('deletes an owner with both pets', async () => {
  const app = await renderDemo('/owners/luna-owner');

  await pressControl('Eliminar dueño');
  await pressControl('Eliminar');

  expect(await app.runQuery(countPets)).toBe(12);
});

describe('when the disk is full', () => {
  async function saveOwnerOnFullDisk() {
    const app = await createTestApp({ driver: createNodeSqlDriver(createDatabasePath()) });
    await renderRoute('/owners/new', app);
    // SQLite raises a limit below the current size to that size.
    await app.driver.executeStatement('pragma max_page_count = 1', []);
    await fillFields({ 'Nombre y apellidos': 'Ana', Notas: 'ñ'.repeat(4000) });
    await pressControl('Guardar dueño');
    return app;
  }

  it('tells the user', async () => {
    await saveOwnerOnFullDisk();

    expect(screen.getByText(/el teléfono no tiene espacio/)).toBeOnTheScreen();
  });

  it('saves the same input on a retry', async () => {
    const app = await saveOwnerOnFullDisk();

    await app.driver.executeStatement('pragma max_page_count = 100000', []);
    await pressControl('Guardar dueño');

    expect(await app.listRows(owners)).toMatchObject([{ name: 'Ana', notes: 'ñ'.repeat(4000) }]);
  });
});

describe('contacts', () => {
  it('imports the selected contacts and counts the duplicate', async () => {
    await renderDemo('/owners/new');

    await pressControl('Importar de contactos');
    await pressControl('Marcar todos');
    await pressControl('Zoe Campos', 'checkbox');
    await pressControl('Importar 5 contactos');

    expect(screen.getByText('4 dueños importados · 1 ya existía')).toBeOnTheScreen();
  });

  it('creates the owner of a new pet from one contact', async () => {
    const app = await createTestApp();
    await renderRoute('/pets/new', app);

    await pressControl('Nuevo dueño');
    await pressControl('Importar de contactos');
    await pressControl(/^Zoe Campos/);
    await pressControl('Guardar dueño');

    expect(await app.listRows(owners)).toMatchObject([
      { name: 'Zoe Campos', phone: '+34611223303' },
    ]);
  });

  it('lists more contacts after limited access is extended', async () => {
    await renderDemo('/owners/contacts', { contacts: 'limited' });

    await pressControl('Compartir más');

    expect(screen.getAllByRole('checkbox')).toHaveLength(4);
  });

  it('asks again after a refusal', async () => {
    const app = await renderDemo('/owners/contacts', { contacts: 'denied' });

    app.device.setState({ contacts: 'granted' });
    await pressControl('Dar permiso');

    expect(screen.getAllByRole('checkbox')).toHaveLength(6);
  });

  it('rechecks a blocked permission on return from the system settings', async () => {
    const app = await renderDemo('/owners/contacts', { contacts: 'blocked' });

    await pressControl('Abrir ajustes');
    app.device.setState({ contacts: 'granted' });
    await returnToForeground();

    expect(screen.getAllByRole('checkbox')).toHaveLength(6);
  });
});
