import { readFileSync } from 'node:fs';
import { toLocalDate } from '@/domain/dates';
import { FileRejectedError } from '@/domain/errors';
import { ignoreProgress } from '@/domain/progress';
import { REGIONS } from '@/domain/regions';
import { guessLayout, hasField } from '@/domain/spreadsheet/layout';
import { readClients } from '@/domain/spreadsheet/readClients';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describeError';
import { openSheet, readSpreadsheet } from '@/services/spreadsheets/readSpreadsheet';
import { buildPickedFile } from './fakes/pickedFile';

/** Prints what the app's importer reads from a file. */
async function inspectImport([path, regionCode]: string[]): Promise<void> {
  const region = REGIONS.find((candidate) => candidate === regionCode?.toUpperCase());
  if (!path || !region)
    throw new Error(
      `Usage: import:inspect -- FILE REGION, where REGION is one of ${REGIONS.join(' ')}`,
    );

  const sheets = await readSpreadsheet(buildPickedFile(new Uint8Array(readFileSync(path))));
  const layout = openSheet(
    sheets.find((sheet) => hasField(guessLayout(sheet), 'petName')) ?? sheets[0],
  );
  if (!hasField(layout, 'petName'))
    return printJson({
      pets: [],
      validationErrors: [
        { reason: 'missingPetColumn', message: t('spreadsheets.columns.missingPetName') },
      ],
    });

  const clients = await readClients(
    layout,
    { region, today: toLocalDate(new Date()), placeholderName: t('spreadsheets.unnamed') },
    ignoreProgress,
  );
  printJson({
    pets: clients.owners.flatMap((owner) =>
      owner.pets.map((pet) => ({ ownerName: owner.name, ownerPhone: owner.phone, ...pet })),
    ),
    validationErrors: clients.validationErrors,
    assumptions: [...clients.assumptions],
  });
}

function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

inspectImport(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof FileRejectedError ? describeError(error) : error.message);
  process.exitCode = 1;
});
