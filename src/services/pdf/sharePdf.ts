import type { Connection } from '@/database/createDatabase';
import { ALL_ROWS } from '@/database/paging';
import { listPetHistory } from '@/database/petHistory';
import { findPetPhoto } from '@/database/petPhotos';
import { findPet } from '@/database/pets';
import { getSettings } from '@/database/settings';
import { listWeightMeasurements } from '@/database/weightMeasurements';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import { toLocalDate } from '@/domain/dates';
import type { Settings, Treatment } from '@/domain/entities';
import { RecordNotFoundError } from '@/domain/errors';
import { REGION_FORMATS } from '@/domain/regions';
import { buildFileName } from '@/domain/text';
import { t } from '@/i18n';
import { renderDocument } from './documentParts';
import {
  renderHistorySections,
  renderInstructionSections,
  renderVaccinationSections,
} from './documentSections';
import type { Html } from './html';

export type PdfRequest = { petId: string } & (
  { kind: 'history' | 'vaccinations' } | { kind: 'instructions'; treatment: Treatment }
);

async function loadSections(
  connection: Connection,
  request: PdfRequest,
  settings: Settings,
): Promise<Html[]> {
  if (request.kind === 'instructions')
    return renderInstructionSections(request.treatment, settings);
  if (request.kind === 'vaccinations')
    return renderVaccinationSections(
      await listPetHistory(connection, request.petId, ['care'], ALL_ROWS),
      settings,
    );

  const history = await listPetHistory(
    connection,
    request.petId,
    ['appointment', 'care', 'treatment'],
    ALL_ROWS,
  );
  return renderHistorySections(
    history,
    await listWeightMeasurements(connection, request.petId, ALL_ROWS),
    settings.region,
  );
}

export async function sharePdf(
  { database, clock, pdfRenderer, fileGateway }: ServiceDependencies,
  request: PdfRequest,
): Promise<void> {
  const today = toLocalDate(clock.getCurrentDate());
  const settings = await database.runQuery(getSettings);
  const pet = await database.runQuery((connection) => findPet(connection, request.petId));
  if (!pet) throw new RecordNotFoundError('pets', request.petId);
  const photo = await database.runQuery((connection) => findPetPhoto(connection, pet.id));
  const sections = await database.runQuery((connection) =>
    loadSections(connection, request, settings),
  );

  const title = t(`pdf.titles.${request.kind}`);
  const bytes = await pdfRenderer.renderPdf(
    renderDocument(title, { settings, pet, photo, today }, sections),
    REGION_FORMATS[settings.region].paperSize,
  );
  await fileGateway.shareFile({
    name: buildFileName([title, pet.name, today], 'pdf'),
    mimeType: 'application/pdf',
    bytes,
  });
}
