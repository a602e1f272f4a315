import type { LocalDate } from '@/domain/dates';
import type { PetDetail, Settings } from '@/domain/entities';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dateFormats';
import { describeAge } from '@/i18n/descriptions';
import { joinDetails } from '@/i18n/listFormats';
import { formatWeight } from '@/i18n/numberFormats';
import { buildHtml, type Html } from './html';
import { STYLESHEET } from './stylesheet';

interface DocumentContext {
  settings: Settings;
  pet: PetDetail;
  /** A base64 JPEG. iOS can print an image only from a data URL. */
  photo: string | null;
  today: LocalDate;
}

export function renderEntry(label: string, title: string, lines: (string | null)[]): Html {
  return buildHtml`
    <div class="unbroken"><div class="entry">
      <div class="secondary">${label}</div>
      <div><strong>${title}</strong>${lines.filter(Boolean).map((line) => buildHtml`<p>${line}</p>`)}</div>
    </div></div>`;
}

/** The heading stays on the page of the first entry. */
export function renderSection(title: string, entries: Html[]): Html {
  const [
    firstEntry = buildHtml`<p class="entry secondary">${t('pdf.noEntries')}</p>`,
    ...otherEntries
  ] = entries;
  return buildHtml`<div class="unbroken"><h2>${title}</h2>${firstEntry}</div>${otherEntries}`;
}

function describeLicense({ licenseNumber }: Settings): string {
  return licenseNumber && t('pdf.license', { licenseNumber });
}

export function renderSignature(settings: Settings): Html {
  return buildHtml`
    <div class="signature unbroken">
      <p class="secondary">${t('pdf.signature')}</p>
      <strong>${settings.practitionerName}</strong>
      <p>${describeLicense(settings)}</p>
    </div>`;
}

function renderPetFacts({ settings, pet, today }: DocumentContext): Html {
  const facts: [string, string | false | null][] = [
    [t('pets.fields.species'), t(`pets.species.${pet.species}`)],
    [t('pets.fields.breed'), pet.breed],
    [t('pets.fields.sex'), pet.sex !== 'unknown' && t(`pets.sexes.${pet.sex}`)],
    pet.isBirthDateEstimated
      ? [t('pets.fields.age'), describeAge(pet, today)]
      : [t('pets.fields.birthDate'), pet.birthDate && formatDate(pet.birthDate)],
    [t('pets.fields.weight'), pet.weightKg !== null && formatWeight(pet.weightKg, settings.region)],
    [t('pets.fields.microchip'), pet.microchip],
    [t('petRecord.deceased.date'), pet.deceasedOn && formatDate(pet.deceasedOn)],
    [t('owners.owner'), pet.ownerName],
  ];
  const cells = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        buildHtml`<div><p class="secondary">${label}</p><strong>${value}</strong></div>`,
    );
  return buildHtml`
    <div class="facts">${cells}</div>
    ${pet.warningNote && buildHtml`<p class="warning">${t('pets.fields.warningNote')}: ${pet.warningNote}</p>`}`;
}

export function renderDocument(title: string, context: DocumentContext, sections: Html[]): string {
  const { settings, pet, photo, today } = context;
  const heading = joinDetails([title, pet.name]);
  return buildHtml`<!doctype html>
    <html lang="es">
      <head><meta charset="utf-8"><title>${heading}</title><style>${STYLESHEET}</style></head>
      <body>
        <header>
          <div>
            <strong>${settings.practiceName || t('common.appName')}</strong>
            <p>${joinDetails([settings.practitionerName, describeLicense(settings), settings.practicePhone])}</p>
          </div>
          <time>${formatDate(today)}</time>
        </header>
        <h1>${photo && buildHtml`<img alt="" src="data:image/jpeg;base64,${photo}">`}${heading}</h1>
        ${renderPetFacts(context)}
        ${sections}
        <footer class="secondary">${t('pdf.disclaimer')}</footer>
      </body>
    </html>`.markup;
}
