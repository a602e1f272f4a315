import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod/v3';
import { settings } from '@/database/schema';
import { SETTINGS_ROW_ID } from '@/database/settings';
import { getDatePart, LOCAL_TIME_PATTERN } from '@/domain/dates';
import { SERVICES } from '@/domain/entities';

type ValueCheck = (value: unknown) => boolean;

const DATE_COLUMN_NAME = /(_date|_on)$/;
const DATE_TIME_COLUMN_NAME = /(_at|start)$/;
const TIME_COLUMN_NAME = /_time$/;

const dateSchema = z.string().date();

const JSON_COLUMN_SCHEMAS: Record<string, z.ZodType> = {
  services: z.array(z.enum(SERVICES)).min(1),
  medications: z.array(
    z.object({
      name: z.string(),
      dose: z.string(),
      frequencyHours: z.number().int(),
      durationDays: z.number().int(),
    }),
  ),
};

/** Thousands of rows share each date and each list of services, so a text is checked only once. */
function buildCachedCheck(isValid: (text: string) => boolean): ValueCheck {
  const validTexts = new Set<unknown>();
  return (value) => {
    if (!validTexts.has(value) && typeof value === 'string' && isValid(value))
      validTexts.add(value);
    return validTexts.has(value);
  };
}

function matchesJsonSchema(text: string, schema: z.ZodType): boolean {
  try {
    return schema.safeParse(JSON.parse(text)).success;
  } catch {
    return false;
  }
}

const isDate = buildCachedCheck((text) => dateSchema.safeParse(text).success);

function isTime(value: unknown): boolean {
  return typeof value === 'string' && LOCAL_TIME_PATTERN.test(value);
}

function isDateTime(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    value[10] === 'T' &&
    isDate(getDatePart(value)) &&
    isTime(value.slice(11))
  );
}

function buildTypeCheck(column: SQLiteColumn): ValueCheck {
  const { name, columnType, enumValues } = column;
  const jsonSchema = JSON_COLUMN_SCHEMAS[name];

  if (column === settings.id) return (value) => value === SETTINGS_ROW_ID;
  if (jsonSchema) return buildCachedCheck((text) => matchesJsonSchema(text, jsonSchema));
  if (enumValues) return (value) => typeof value === 'string' && enumValues.includes(value);
  if (columnType === 'SQLiteBoolean') return (value) => value === 0 || value === 1;
  if (columnType === 'SQLiteInteger')
    return (value) => Number.isSafeInteger(value) && Number(value) >= 0;
  if (columnType === 'SQLiteReal') return Number.isFinite;
  if (DATE_COLUMN_NAME.test(name)) return isDate;
  if (DATE_TIME_COLUMN_NAME.test(name)) return isDateTime;
  if (TIME_COLUMN_NAME.test(name)) return isTime;
  return (value) => typeof value === 'string';
}

/** Checks a stored value's type. The limits of the forms do not apply to a restore. */
export function buildColumnCheck(column: SQLiteColumn): ValueCheck {
  const hasValidType = buildTypeCheck(column);
  return column.notNull ? hasValidType : (value) => value === null || hasValidType(value);
}
