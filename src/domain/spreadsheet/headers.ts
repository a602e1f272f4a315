import { foldText } from '@/domain/text';

export const IMPORT_FIELDS = [
  'petName',
  'ownerName',
  'phone',
  'species',
  'breed',
  'sex',
  'birthDate',
  'age',
  'weight',
  'microchip',
  'lastVisit',
  'nextVaccination',
  'warningNote',
  'deceasedOn',
  'ownerNotes',
  'notes',
  'ignored',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** `name`, `surname` and `type` depend on the other headers, and `other` is known not to be a field. */
export type HeaderMeaning = ImportField | 'name' | 'surname' | 'type' | 'other';

const OWNER_WORDS =
  /\b(duen[oa]|propietari[oa]|prop|cliente|responsable|tutora?|titular|am[oa]|contacto|owner|client|customer)s?\b/;
const NOTE_WORDS = /\b(nota|observ|obs\b|comentario|note|comment|remark)/;

/** The first match wins, so "Teléfono del dueño" is a phone and "Raza de la mascota" a breed. */
const HEADER_PATTERNS: [HeaderMeaning, RegExp][] = [
  [
    'other',
    /\b(ficha|historia|lugar|veterinari[oa])\b|fecha.*(chip|peso)|\bult.*(refuerzo|revacun)/,
  ],
  [
    'phone',
    /\b(tel|telf|telef|tlf|tfno|tlfno|cel|wsp)\b|telefon|\bfono|movil|celular|whats|phone|mobile|\bcell|numero de contacto/,
  ],
  ['microchip', /chip/],
  [
    'nextVaccination',
    /\b(prox|sig|next|venc|vto).*\b(vac|antirrab|dosis|shot)|\bvac.*\b(due|prox|venc)|revacun|refuerzo/,
  ],
  ['lastVisit', /\b(ult|last).*\b(visit|consulta|cita|atencion|turno|appointment)/],
  ['deceasedOn', /fallec|defuncion|deceased|death/],
  ['birthDate', /nacim|\b(f|fec|fecha)?nac\b|nacid|birth|\bdob\b|cumple|\bborn/],
  ['age', /\b(edad|age|anos)\b/],
  ['weight', /\b(peso|weight|kg|kilos)\b/],
  ['species', /\b(especie|species)|\b(tipo|clase) (de )?(animal|mascota)|(pet|animal) type/],
  ['breed', /\b(raza|breed)/],
  ['sex', /\b(sexo?|genero|gender)\b/],
  ['warningNote', /\b(alerta?|warning)s?\b/],
  ['notes', NOTE_WORDS],
  [
    'other',
    /\b(id|cod|codigo|n|no|num|nro|numero|dni|rut|cedula|documento|e?mail|correo|direccion|domicilio|address|ciudad|color|fecha|date|estado|tipo de)\b/,
  ],
  ['type', /^(tipo|type)$/],
  ['surname', /apellido|surname|last name/],
  ['ownerName', OWNER_WORDS],
  [
    'petName',
    /\b(mascota|paciente|pet|patient)s?\b|^(animal|perro|gato|ejemplar)$|\b(nom|nombre|name)\b.*\b(animal|perr|gat|dog|cat)|\b(animal|dog|cat)( s)? name/,
  ],
  ['name', /\b(nombres?|name)\b/],
];

/** With any other word, as in "Saldo cliente", the column is about the owner but is not the name. */
const OWNER_NAME_WORDS =
  /^(nom|nombres?|name|full|first|completo|apellidos?|de|del|la|el|y|o|a|s|mascota|paciente|pet|animal)$/;

const PET_ATTRIBUTES: HeaderMeaning[] = ['birthDate', 'age', 'sex'];

/** Reads `fechaNacimiento`, `FECHA_NACIMIENTO` and `F. Nacimiento` alike. */
export function foldHeader(header: string): string {
  return foldText(header.replace(/([a-zñ])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

export function readHeader(header: string): HeaderMeaning | null {
  const text = foldHeader(header);
  const [meaning = null] = HEADER_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
  if (!meaning || !OWNER_WORDS.test(text)) return meaning;
  if (
    meaning === 'ownerName' &&
    !text.split(' ').every((word) => OWNER_WORDS.test(word) || OWNER_NAME_WORDS.test(word))
  )
    return 'other';
  if (meaning === 'notes') return 'ownerNotes';
  return PET_ATTRIBUTES.includes(meaning) ? 'other' : meaning;
}
