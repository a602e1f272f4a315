import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import * as z from 'zod';
import { settings } from '@/database/schema';
import { SETTINGS_ROW_ID } from '@/database/settings';
import { SERVICES } from '@/domain/entities';

type ValueCheck = (value: unknown) => boolean;

const DATE_COLUMN_NAME = /(_date|_on)$/;
const DATE_TIME_COLUMN_NAME = /(_at|start)$/;
const TIME_COLUMN_NAME = /_time$/;

const DATE_PATTERN = z.regexes.date;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const DATE_TIME_PATTERN = new RegExp(
  `${DATE_PATTERN.source.slice(0, -1)}T${TIME_PATTERN.source.slice(1)}`,
);

const JSON_COLUMN_SCHEMAS: Record<string, z.ZodType> = {
  services: z.array(z.enum(SERVICES)).min(1),
  medications: z.array(
    z.object({
      name: z.string(),
      dose: z.string(),
      frequencyHours: z.int(),
      durationDays: z.int(),
    }),
  ),
};

function buildPatternCheck(pattern: RegExp): ValueCheck {
  return (value) => typeof value === 'string' && pattern.test(value);
}

function buildJsonCheck(schema: z.ZodType): ValueCheck {
  // Thousands of rows share a few distinct values.
  const validValues = new Set<unknown>();
  return (value) => {
    if (validValues.has(value)) return true;
    try {
      schema.parse(JSON.parse(z.string().parse(value)));
    } catch {
      return false;
    }
    validValues.add(value);
    return true;
  };
}

function buildTypeCheck(column: SQLiteColumn): ValueCheck {
  const { name, columnType, enumValues } = column;
  const jsonSchema = JSON_COLUMN_SCHEMAS[name];

  if (column === settings.id) return (value) => value === SETTINGS_ROW_ID;
  if (jsonSchema) return buildJsonCheck(jsonSchema);
  if (enumValues) return (value) => typeof value === 'string' && enumValues.includes(value);
  if (columnType === 'SQLiteBoolean') return (value) => value === 0 || value === 1;
  if (columnType === 'SQLiteInteger')
    return (value) => Number.isSafeInteger(value) && Number(value) >= 0;
  if (columnType === 'SQLiteReal') return Number.isFinite;
  if (DATE_COLUMN_NAME.test(name)) return buildPatternCheck(DATE_PATTERN);
  if (DATE_TIME_COLUMN_NAME.test(name)) return buildPatternCheck(DATE_TIME_PATTERN);
  if (TIME_COLUMN_NAME.test(name)) return buildPatternCheck(TIME_PATTERN);
  return (value) => typeof value === 'string';
}

/** Checks a stored value's type. The limits of the forms do not apply to a restore. */
export function buildColumnCheck(column: SQLiteColumn): ValueCheck {
  const hasValidType = buildTypeCheck(column);
  return column.notNull ? hasValidType : (value) => value === null || hasValidType(value);
}
