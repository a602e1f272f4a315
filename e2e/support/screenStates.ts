import {
  downloadFile,
  fillField,
  getControl,
  openApp,
  pickFile,
  pressControl,
  swipeLeft,
} from './actions';

const CLIENT_LIST = [
  'Clientes 2026;;;;;;',
  'Propietario;Móvil;Paciente;Especie;F. nacimiento;Peso;Dirección',
  'Ana Muñoz;612 34 56 78;Trueno;Perro;03/04/2021;12,4;Calle Mayor 3',
  ';;Niña;Gata;20-11-24;mucho;',
  'Raúl Peña;61234567;Pipo;Conejo;2 años;900 g;',
].join('\n');

// A step is the name of a button to press, `[role, name]`, `{ label: text }` to type, or a function.
const pickClientList = (page) => pickFile(page, 'Elegir archivo', 'clientes.csv', CLIENT_LIST);
const scrollToEnd = async (page) => {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5000);
};
const waitForButton = (name) => (page) => getControl(page, name).waitFor();
const pickOwnBackup = async (page) => {
  const backup = await downloadFile(page, 'Hacer una copia');
  await pressControl(page, 'Sí, la guardé');
  await pickFile(page, 'Elegir una copia', 'copia.zip', backup);
};
const ASSISTANT_STEPS = [
  'Sugerencia de IA',
  { Síntomas: 'Sacude la cabeza y se rasca desde hace una semana' },
  'Pedir sugerencias',
];
const TREATMENT_STEP = /^Otitis externa/;

/** Every screen, sheet and dialog in each of its states: its URL, then the steps that reach it. */
export const SCREEN_STATES = {
  'onboarding-1': ['/?scenario=first-launch'],
  'onboarding-2': ['/?scenario=first-launch', 'Continuar'],
  'onboarding-3': ['/?scenario=first-launch', 'Continuar', 'Continuar'],
  'startup-error': ['/?storage=unreadable'],
  'unknown-route': ['/unknown'],
  dashboard: ['/'],
  'dashboard-empty': ['/?scenario=empty&notifications=denied'],
  search: ['/search', { 'Mascota, dueño o teléfono': 'munoz' }],
  'search-no-results': ['/search', { 'Mascota, dueño o teléfono': 'xyz' }],
  agenda: ['/agenda'],
  'agenda-swiped': ['/agenda', (page) => swipeLeft(page, page.getByTestId('agenda.row.toby_0'))],
  'agenda-pending': ['/agenda?filter=pending'],
  'agenda-completed': ['/agenda?filter=attended'],
  'agenda-empty': ['/agenda?date=2027-01-17'],
  'appointment-pet-picker': ['/appointments/new'],
  'appointment-new-pet': ['/appointments/new', 'Nueva mascota'],
  'appointment-form': ['/appointments/new?petId=luna&date=2027-01-14&time=11:00'],
  'appointment-overlap': ['/appointments/new?petId=luna&time=12:00', scrollToEnd],
  'appointment-errors': ['/appointments/new?petId=tom', 'Agendar'],
  'appointment-pending': ['/appointments/canela_0'],
  'appointment-attended': ['/appointments/toby_0', 'Marcar como atendida'],
  'appointment-no-show': ['/appointments/lola_-1'],
  'appointment-no-whatsapp': ['/appointments/canela_0?whatsapp=missing', 'Confirmar por WhatsApp'],
  'appointment-edit': ['/appointments/toby_0/edit'],
  'visit-vaccination': ['/appointments/toby_0', 'Marcar como atendida', 'Anotar visita'],
  'visit-bath': ['/appointments/luna_0', 'Anotar visita', ['radio', '4 sem.']],
  'visit-walk-in': ['/pets/rocky', 'Atender ahora', waitForButton('Guardar en el historial')],
  pets: ['/pets'],
  'pets-empty': ['/pets?scenario=empty'],
  'pet-history': ['/pets/toby'],
  'pet-reminders': ['/pets/mia', ['tab', 'Recordatorios']],
  'pet-no-treatments': ['/pets/copito', ['tab', 'Tratamientos']],
  'pet-not-found': ['/pets/deleted'],
  'pet-menu': ['/pets/toby', 'Más opciones'],
  'pet-pdf-menu': ['/pets/toby', 'Exportar PDF'],
  'pet-whatsapp-menu': ['/pets/toby', /^WhatsApp a/],
  'pet-delete': ['/pets/toby', 'Más opciones', 'Eliminar mascota'],
  'pet-deceased-dialog': ['/pets/toby', 'Más opciones', /^Anotar fallecimiento/],
  'pet-deceased': ['/pets/toby', 'Más opciones', /^Anotar fallecimiento/, 'Sí, ha fallecido'],
  'pet-form': ['/pets/new'],
  'pet-form-errors': ['/pets/new', { Peso: '380' }, 'Guardar mascota'],
  'pet-form-disk-full': ['/pets/toby/edit?storage=full', 'Guardar mascota'],
  'pet-form-discard': ['/pets/new', { Nombre: 'Mía' }, 'Volver'],
  'pet-form-breeds': ['/pets/new', /^Raza/],
  'pet-form-photo': ['/pets/new', 'Añadir foto', 'Tomar una foto', 'Cambiar foto'],
  'pet-form-owner-picker': ['/pets/new', /^Dueño/],
  'pet-form-new-owner': ['/pets/new', 'Nuevo dueño', { Teléfono: '612345600' }],
  'pet-form-contact': ['/pets/new', 'Nuevo dueño', 'Importar de contactos'],
  weights: ['/pets/toby/weights'],
  'weight-form': ['/pets/toby/weights', /^12,4 kg/],
  owners: ['/pets?list=owners'],
  'owners-empty': ['/pets?list=owners&scenario=empty'],
  owner: ['/owners/luna-owner'],
  'owner-without-phone': ['/owners/chispa-owner'],
  'owner-edit': ['/owners/luna-owner/edit', { Teléfono: '61234567' }],
  'owner-contacts-denied': ['/owners/new?contacts=denied', 'Importar de contactos'],
  contacts: ['/owners/contacts', ['checkbox', 'Zoe Campos']],
  'contacts-limited': ['/owners/contacts?contacts=limited'],
  'contacts-blocked': ['/owners/contacts?contacts=blocked'],
  reminders: ['/reminders'],
  'reminders-done': ['/reminders', /^Hecho: Antirrábica, Rocky/],
  'reminders-empty': ['/reminders?scenario=empty'],
  'reminders-collapsed': [
    '/treatments/new?petId=bruno',
    ['radio', 'Posoperatorio'],
    'Guardar tratamiento',
    ['tab', /^Recordatorios/],
    ['radio', 'Próximos'],
    /^Cuidados posoperatorios/,
  ],
  'reminder-form': ['/reminders/new?petId=toby'],
  'reminder-edit': ['/reminders', /^Editar: Antirrábica, Rocky/],
  'care-form': ['/care-records/new?petId=toby'],
  'care-edit': ['/pets/canela', /^Antirrábica/],
  'treatment-form': ['/treatments/new?petId=mia', ['radio', 'Otitis']],
  'treatment-errors': ['/treatments/new?petId=toby', 'Guardar tratamiento'],
  'treatment-free-limit': [
    '/treatments/new?petId=mia&plan=free',
    { Diagnóstico: 'Tos', Medicamento: 'Jarabe', Dosis: '2 ml', Cada: '12', Durante: '5' },
    'Guardar tratamiento',
  ],
  treatment: ['/pets/mia', TREATMENT_STEP],
  'treatment-edit': ['/pets/mia', TREATMENT_STEP, 'Editar tratamiento'],
  'treatment-suspend': ['/pets/mia', TREATMENT_STEP, 'Suspender'],
  'treatment-delete': ['/pets/mia', TREATMENT_STEP, 'Eliminar tratamiento'],
  'template-from-treatment': ['/pets/mia', TREATMENT_STEP, 'Guardar como plantilla'],
  templates: ['/treatment-templates'],
  'templates-empty': ['/treatment-templates?scenario=empty'],
  'template-form': ['/treatment-templates/new'],
  'template-edit': ['/treatment-templates/postoperative'],
  'assistant-results': ['/treatments/new?petId=mia', ...ASSISTANT_STEPS],
  'assistant-loading': ['/treatments/new?petId=mia&ai=timeout', ...ASSISTANT_STEPS],
  'assistant-error': ['/treatments/new?petId=mia&ai=error', ...ASSISTANT_STEPS],
  'assistant-empty': ['/treatments/new?petId=mia&ai=empty', ...ASSISTANT_STEPS],
  'assistant-offline': ['/treatments/new?petId=mia&network=offline', 'Sugerencia de IA'],
  'assistant-unconfigured': [
    '/treatments/new?petId=mia&ai=unconfigured',
    'Sugerencia de IA',
    /^Paciente/,
  ],
  campaign: ['/campaign', 'Enviar al siguiente'],
  'campaign-empty': ['/campaign?scenario=empty'],
  'campaign-period': ['/campaign', ['radio', 'Otro']],
  confirmations: ['/confirmations'],
  'overdue-messages': ['/overdue-messages'],
  'message-templates': ['/message-templates'],
  'message-form': [
    '/message-templates/appointment',
    { 'Texto del mensaje': 'Hola, {dueno}. {mascota} viene el {dia}.' },
  ],
  paywall: ['/pets/new?plan=free'],
  'paywall-cancelled': ['/paywall?billing=cancel', /^Comprar Pro/],
  'paywall-nothing-to-restore': ['/paywall?billing=cancel', 'Restaurar compra'],
  'paywall-unreachable': ['/campaign?plan=free&billing=error', 'Comprar Pro'],
  'paywall-pro': ['/paywall?plan=pro'],
  more: ['/more?plan=pro'],
  summary: ['/summary'],
  'summary-empty': ['/summary', 'Mes siguiente'],
  settings: ['/settings'],
  'settings-data': ['/settings', scrollToEnd],
  'settings-region': ['/settings', /^País/],
  'settings-practice': ['/settings/practice'],
  'settings-erase': ['/settings', 'Borrar todos los datos'],
  'settings-erase-confirm': ['/settings', 'Borrar todos los datos', 'Continuar sin copia'],
  backup: ['/backup'],
  'backup-saved-question': ['/backup', 'Hacer una copia'],
  'backup-preview': ['/backup', pickOwnBackup],
  'backup-restored': ['/backup', pickOwnBackup, 'Restaurar', waitForButton(/^Deshacer/)],
  'backup-refused': ['/backup', (page) => pickFile(page, 'Elegir una copia', 'foto.jpg', 'JFIF')],
  import: ['/import'],
  'import-refused': [
    '/import',
    (page) => pickFile(page, 'Elegir archivo', 'lista.pdf', '%PDF-1.7'),
  ],
  'import-no-pet-column': [
    '/import',
    (page) => pickFile(page, 'Elegir archivo', 'censo.csv', 'Fecha;Sexo\n13/07/2024;Hembra'),
  ],
  'import-columns': ['/import', pickClientList],
  'import-field-picker': ['/import', pickClientList, /^Dirección/],
  'import-preview': ['/import', pickClientList, 'Continuar'],
  'import-problems': ['/import', pickClientList, 'Continuar', scrollToEnd],
  'import-result': ['/import', pickClientList, 'Continuar', 'Importar 3 mascotas'],
};

const SETTLE_DELAY_MS = 400;

async function performStep(page, step) {
  if (typeof step === 'function') return step(page);
  if (typeof step === 'string' || step instanceof RegExp) return pressControl(page, step);
  if (Array.isArray(step)) return pressControl(page, step[1], step[0]);
  for (const [label, text] of Object.entries(step)) await fillField(page, label, text);
}

export async function reachScreenState(page, [url, ...steps]) {
  await openApp(page, url);
  for (const step of steps) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await performStep(page, step);
  }
  await page.waitForTimeout(2 * SETTLE_DELAY_MS);
}
