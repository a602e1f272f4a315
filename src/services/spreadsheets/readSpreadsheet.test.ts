import { readFileSync } from 'node:fs';
import { utils, write } from '@e965/xlsx';
import expectedReadings from '@/__tests__/cases/spreadsheets/expected.json';
import { previewFile } from '@/__tests__/support/files';
import { createTestApp, TODAY } from '@/__tests__/support/testApp';
import { updateSettings } from '@/database/settings';
import { hasField } from '@/domain/spreadsheet/layout';
import { buildPickedFile } from '@dev/fakes/pickedFile';
import { openSheet, readSpreadsheet } from './readSpreadsheet';

const HEADER = ['Dueño', 'Teléfono', 'Mascota', 'Nacimiento', 'Peso'];
const EXPECTED_PET = {
  ownerName: 'Ana Muñoz',
  ownerPhone: '+34612345678',
  name: 'Niña',
  birthDate: '2021-04-03',
  weightKg: 12.4,
};

async function readFile(content, region = 'ES') {
  const app = await createTestApp();
  await app.runQuery(updateSettings, { region });
  const { clients } = await previewFile(app, content);
  return {
    ...clients,
    pets: clients.owners.flatMap((owner) =>
      owner.pets.map((pet) => ({ ownerName: owner.name, ownerPhone: owner.phone, ...pet })),
    ),
  };
}

function readSample(name) {
  return readFileSync(`src/__tests__/cases/spreadsheets/${name}`);
}

function createWorkbook(rows, bookType = 'xlsx') {
  return write(utils.book_new(utils.aoa_to_sheet(rows)), { type: 'buffer', bookType });
}

it.each(['clean.csv', 'excel-spain.csv', 'owner-forward-fill.csv'])(
  'reads the sample %s',
  async (name) => {
    const { region, pets } = expectedReadings[name];

    expect(await readFile(readSample(name), region)).toMatchObject({ pets, validationErrors: [] });
  },
);

it('finds no pet-name column in a file of totals', async () => {
  const [sheet] = await readSpreadsheet(
    buildPickedFile(new Uint8Array(readSample('missing-pet-column.csv'))),
  );

  expect(hasField(openSheet(sheet), 'petName')).toBe(false);
});

it.each([
  [';', 'latin1', ''],
  ['\t', 'utf16le', '\ufeff'],
  ['|', 'utf8', '\ufeff'],
  [';', 'utf8', 'sep=;\r\n'],
])('reads text separated by %j in %s after %j', async (delimiter, encoding, prefix) => {
  const text = [HEADER, ['Ana Muñoz', '612345678', 'Niña', '3/4/21', '12,4']]
    .map((cells) => cells.join(delimiter))
    .join('\r\n');

  expect((await readFile(Buffer.from(prefix + text, encoding))).pets).toMatchObject([EXPECTED_PET]);
});

it.each(['xlsx', 'xls', 'html'])(
  'reads number and date cells of a %s workbook',
  async (bookType) => {
    const bytes = createWorkbook(
      [
        ['Clientes'],
        [],
        HEADER,
        ['Ana Muñoz', 612345678, 'Niña', { t: 'n', v: 44289, z: 'dd/mm/yyyy' }, 12.4],
      ],
      bookType,
    );

    expect((await readFile(bytes)).pets).toMatchObject([EXPECTED_PET]);
  },
);

it('reports an unreadable cell with its row number, and keeps it in the notes', async () => {
  expect(await readFile('Dueño;Mascota;Peso\n\nAna;Toby;mucho')).toMatchObject({
    pets: [{ name: 'Toby', notes: 'Peso: mucho' }],
    validationErrors: [{ rowNumber: 3, reason: 'unreadableCell', value: 'mucho' }],
  });
});

it('does not give the pet of an unknown owner to the owner above', async () => {
  expect((await readFile('Mascota;Dueño\nToby;Ana\nMichi;Desconocido')).pets[1].ownerName).toBe(
    'Sin nombre',
  );
});

it('reports a second pet in the same row', async () => {
  expect(
    (await readFile('Dueño;Mascota 1;Mascota 2\nAna;Toby;Luna')).validationErrors,
  ).toMatchObject([{ reason: 'extraPet', value: 'Luna' }]);
});

it('says when it reads dates month first', async () => {
  const { pets, assumptions } = await readFile('Pet,DOB\nToby,04/03/2021\nLuna,11/20/2024');

  expect(pets[0].birthDate).toBe('2021-04-03');
  expect(assumptions).toContain('monthFirst');
});

it.each([
  ['"Perro" alone as no sex', 'Mascota;Especie\nLuna;Perro', { sex: 'unknown' }],
  [
    'only the name column as the owner',
    'Cliente;Mascota;Saldo cliente;Veterinario responsable\nAna;Toby;20;Dra. Soto',
    { ownerName: 'Ana' },
  ],
  [
    'a header of two rows',
    'Propietario;;Mascota;\nNombre;Teléfono;Nombre;Raza\nAna;612345678;Toby;Beagle',
    { ownerName: 'Ana', name: 'Toby' },
  ],
  [
    'past a title that holds known words',
    'Pacientes;Tel. 915551234;Fecha: 05/01/2027\nDueño;Telf.;Mascota\nAna;612345678;Toby',
    { ownerPhone: '+34612345678' },
  ],
  [
    'the mobile before the landline',
    'Mascota;Teléfono fijo;Móvil\nToby;915551234;612345678',
    { ownerPhone: '+34612345678' },
  ],
  [
    'the name beside a patient code',
    'Paciente;Nombre;Propietario\n1001;Toby;Ana',
    { name: 'Toby' },
  ],
  ['the sex written after the species', 'Mascota;Especie\nLuna;Perro hembra', { sex: 'f' }],
  [
    'no reminder for a deceased pet',
    'Mascota;Fallecido;Próxima vacuna\nRex;Sí;1/3/2027',
    { deceasedOn: TODAY, nextVaccinationOn: null },
  ],
  [
    'the newest row of a log of visits',
    'Dueño;Mascota;Peso;Última visita\nAna;Toby;20;1/3/2026\nAna;Toby;5;1/3/2025',
    { weightKg: 20 },
  ],
  [
    'no pet from a heading or a page footer',
    'Mascota;Dueño\nPERROS\nToby;Ana\nPágina 1 de 1\nTotal;1 paciente',
    { name: 'Toby' },
  ],
  [
    'HTML entities',
    '<table><tr><td>Due&ntilde;o</td><td>Mascota</td></tr><tr><td>Ana</td><td>Le&oacute;n</td></tr></table>',
    { ownerName: 'Ana', name: 'León' },
  ],
  ['a cat breed as a cat', 'Mascota;Raza\nMía;siames', { species: 'cat' }],
  [
    'another species into the breed',
    'Mascota;Especie\nPipo;Conejo',
    { species: 'other', breed: 'Conejo' },
  ],
  [
    'a name and a surname column as the owner',
    'Nombre;Apellidos;Mascota\nAna;Muñoz;Toby',
    { ownerName: 'Ana Muñoz' },
  ],
  ['"Nombre" beside an owner as the pet', 'Nombre;Cliente\nToby;Ana', { name: 'Toby' }],
  [
    'an unknown column into the notes',
    'Mascota;Dueño;Color\nToby;Ana;negro',
    { notes: 'Color: negro' },
  ],
  [
    'a row without a pet name',
    'Mascota;Dueño;Raza\n;Ana;Beagle',
    { name: 'Sin nombre', breed: 'Beagle' },
  ],
  [
    'no pet from a row of sums',
    'Dueño;Tel;Mascota;Peso\nAna;612345678;Toby;4\nTotal;612345678;;4',
    { name: 'Toby' },
  ],
  ['two rows of one pet as one', 'Dueño;Mascota;Peso\nAna;Toby;4\nAna;toby;5', { weightKg: 5 }],
  [
    'no pet from a repeated header or a total',
    'Dueño;Mascota\nAna;Toby\nDueño;Mascota\nTotal;1',
    { name: 'Toby' },
  ],
])('reads %s', async (_description, text, expectedPet) => {
  expect((await readFile(text)).pets).toMatchObject([expectedPet]);
});

it.each([
  ['spreadsheetTooLarge', () => Buffer.alloc(10 * 1024 * 1024 + 1)],
  ['tooManyRows', () => `Dueño,Mascota\n${'Ana,Toby\n'.repeat(20_001)}`],
  [
    'tooManyRows',
    () => createWorkbook([['Dueño', 'Mascota'], ...Array(20_100).fill(['Ana', 'Toby'])]),
  ],
  ['emptySpreadsheet', () => ';;\n'],
  ['notSpreadsheet', () => '%PDF-1.7'],
  ['notSpreadsheet', () => createWorkbook([HEADER]).subarray(0, 900)],
  ['unclosedQuote', () => 'Dueño,Mascota\nAna,"Toby\nEva,Luna'],
])('refuses a file as %s', async (reason, createContent) => {
  await expect(readFile(createContent())).rejects.toMatchObject({ reason });
});
