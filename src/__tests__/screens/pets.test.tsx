import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createAppWithPet } from '@/__tests__/support/fixtures';
import {
  fillFields,
  getControl,
  pickDate,
  pressControl,
  pressTwice,
  renderDemo,
  renderRoute,
  waitUntilIdle,
} from '@/__tests__/support/screens';
import { createTestApp } from '@/__tests__/support/testApp';
import { countPets, findPet } from '@/database/pets';
import { petPhotos, pets } from '@/database/schema';

describe('lists', () => {
  it('finds a pet by its owner from the dashboard search', async () => {
    await renderDemo('/');

    await pressControl('Buscar');
    await fillFields({ 'Mascota, dueño o teléfono': 'munoz' });

    expect(screen.getByTestId(/^pets\.row/)).toHaveTextContent(/^Mía/);
  });

  it('says when a search has no results', async () => {
    await renderDemo('/pets');

    await pressControl(/^Dueños/, 'tab');
    await fillFields({ 'Nombre o teléfono': 'xyz' });

    expect(screen.getByText('Sin resultados')).toBeOnTheScreen();
  });
});

describe('form', () => {
  it('shows each error under its field', async () => {
    await renderRoute('/pets/new', await createTestApp());

    await fillFields({ Peso: '380' });
    await pressControl('Guardar mascota');

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Escribe el nombre',
      'Elige o crea un dueño',
      'Entre 0,1 y 150 kg',
    ]);
  });

  it('saves every field', async () => {
    const { app, ownerId } = await createAppWithPet();
    await renderRoute('/pets/new', app);

    await pressControl('Gato', 'radio');
    await pressControl(/^Dueño/);
    await pressControl(/^Lucía Herrera/);
    await pressControl(/^Raza/);
    await fillFields({ 'Buscar raza': 'siames' });
    await pressControl('Siamés', 'radio');
    await pressControl('Hembra', 'radio');
    await pressControl('Sé la fecha exacta');
    await pickDate(/^Nacimiento/, '2024-03-01');
    await pressControl('Alerta, microchip y notas');
    await fillFields({ Nombre: 'Mía', Peso: '4,5', Alerta: 'Muerde' });
    await pressControl('Guardar mascota');

    const [, { id }] = await app.listRows(pets);
    expect(await app.runQuery(findPet, id)).toMatchObject({
      name: 'Mía',
      ownerId,
      species: 'cat',
      breed: 'Siamés',
      sex: 'f',
      birthDate: '2024-03-01',
      weightKg: 4.5,
      warningNote: 'Muerde',
    });
  });

  it('accepts a breed that is not listed', async () => {
    await renderRoute('/pets/new', await createTestApp());

    await pressControl(/^Raza/);
    await fillFields({ 'Buscar raza': 'Ratero del pueblo' });
    await pressControl('Usar «Ratero del pueblo»');

    expect(getControl('Raza: Ratero del pueblo')).toBeOnTheScreen();
  });

  it('offers the owner who already has the typed phone', async () => {
    await renderRoute('/pets/new', (await createAppWithPet()).app);

    await pressControl('Nuevo dueño');
    await fillFields({ Teléfono: '612345678' });
    await pressControl('Usar su ficha');

    expect(getControl('Dueño: Lucía Herrera')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { app, ownerId } = await createAppWithPet();
    await renderRoute(`/pets/new?ownerId=${ownerId}`, app);
    await fillFields({ Nombre: 'Luna' });

    await pressTwice('Guardar mascota');

    expect(await app.runQuery(countPets)).toBe(2);
  });

  it.each([
    ['Seguir editando', '/pets/new'],
    ['Descartar', '/'],
  ])('on leaving with input, "%s" ends at %s', async (answer, expectedPathname) => {
    await renderRoute('/pets/new', await createTestApp());
    await fillFields({ Nombre: 'Luna' });

    await pressControl('Volver');
    await pressControl(answer);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('stores a photo', async () => {
    const app = await renderDemo('/pets/toby');

    await pressControl('Editar mascota');
    await pressControl('Añadir foto');
    await pressControl('Elegir de la galería');
    await pressControl('Guardar mascota');

    expect(await app.listRows(petPhotos)).toMatchObject([{ petId: 'toby' }]);
  });

  it('says when the camera permission is denied', async () => {
    await renderDemo('/pets/new', { camera: 'denied' });

    await pressControl('Añadir foto');
    await pressControl('Tomar una foto');

    expect(screen.getByText('Trufa no tiene permiso para usar la cámara.')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('says how many records a deletion takes', async () => {
    await renderDemo('/pets/luna');

    await pressControl('Más opciones');
    await pressControl('Eliminar mascota');

    expect(screen.getByText(/perderás 2 citas y 4 registros de peso/)).toBeOnTheScreen();
  });

  it('deletes the pet after confirmation', async () => {
    const app = await renderDemo('/pets/luna');

    await pressControl('Más opciones');
    await pressControl('Eliminar mascota');
    await pressControl('Eliminar');

    expect(await app.runQuery(findPet, 'luna')).toBeNull();
  });

  it('says how many appointments a death cancels', async () => {
    await renderDemo('/pets/toby');

    await pressControl('Más opciones');
    await pressControl(/^Anotar fallecimiento/);

    expect(screen.getByText(/Se cancelarán sus 2 citas pendientes/)).toBeOnTheScreen();
  });

  it('shows those appointments as cancelled in the history', async () => {
    await renderDemo('/pets/toby');

    await pressControl('Más opciones');
    await pressControl(/^Anotar fallecimiento/);
    await pressControl('Sí, ha fallecido');

    expect(screen.getAllByText('Cancelada')).toHaveLength(2);
  });
});

describe('weights', () => {
  it('shows a new weight in the header', async () => {
    await renderDemo('/pets/toby');

    await pressControl('Peso: 12,4 kg');
    await pressControl('Anotar peso');
    await fillFields({ Peso: '13' });
    await pressControl('Guardar peso');
    await pressControl('Volver');

    expect(getControl('Peso: 13 kg')).toBeOnTheScreen();
  });

  it('starts the pet form from a weight saved while another screen held the pet', async () => {
    await renderDemo('/pets/toby/weights');
    await act(async () => router.push('/pets/toby'));
    await waitUntilIdle();
    await pressControl('Atender ahora');
    await fillFields({ Peso: '13' });
    await pressControl('Guardar en el historial');

    await pressControl('Editar mascota');

    expect(screen.getByDisplayValue('13')).toBeOnTheScreen();
  });

  it('corrects a weight in place', async () => {
    await renderDemo('/pets/toby/weights');

    await pressControl(/^12,4 kg/);
    await fillFields({ Peso: '12,6' });
    await pressControl('Guardar peso');

    expect(screen.getByRole('button', { name: /2 ene 2027/ })).toHaveTextContent(/^12,6 kg/);
  });

  it('falls back to the previous weight when the latest is deleted', async () => {
    const app = await renderDemo('/pets/toby/weights');

    await pressControl(/^12,4 kg/);
    await pressControl('Eliminar este peso');
    await pressControl('Eliminar');

    expect(await app.runQuery(findPet, 'toby')).toMatchObject({ weightKg: 11.8 });
  });
});
