import agenda from './es/agenda.json';
import appointments from './es/appointments.json';
import assistant from './es/assistant.json';
import backup from './es/backup.json';
import calendar from './es/calendar.json';
import care from './es/care.json';
import common from './es/common.json';
import contacts from './es/contacts.json';
import counts from './es/counts.json';
import dashboard from './es/dashboard.json';
import errors from './es/errors.json';
import messages from './es/messages.json';
import more from './es/more.json';
import notifications from './es/notifications.json';
import onboarding from './es/onboarding.json';
import owners from './es/owners.json';
import pdf from './es/pdf.json';
import petRecord from './es/petRecord.json';
import pets from './es/pets.json';
import plans from './es/plans.json';
import regions from './es/regions.json';
import reminders from './es/reminders.json';
import sendList from './es/sendList.json';
import settings from './es/settings.json';
import spreadsheets from './es/spreadsheets.json';
import summary from './es/summary.json';
import templates from './es/templates.json';
import treatments from './es/treatments.json';
import units from './es/units.json';
import validation from './es/validation.json';
import visits from './es/visits.json';
import weights from './es/weights.json';

export const translation = {
  agenda,
  appointments,
  assistant,
  backup,
  calendar,
  care,
  common,
  contacts,
  counts,
  dashboard,
  errors,
  messages,
  more,
  notifications,
  onboarding,
  owners,
  pdf,
  petRecord,
  pets,
  plans,
  regions,
  reminders,
  sendList,
  settings,
  spreadsheets,
  summary,
  templates,
  treatments,
  units,
  validation,
  visits,
  weights,
};
