import { buildJsonBoolean } from './jsonRow';
import { owners, pets } from './schema';

/** A `PetSummary`, in a query that joins `pets` and `owners`. */
export const PET_SUMMARY_FIELDS = {
  id: pets.id,
  ownerId: pets.ownerId,
  name: pets.name,
  species: pets.species,
  breed: pets.breed,
  sex: pets.sex,
  birthDate: pets.birthDate,
  warningNote: pets.warningNote,
  deceasedOn: pets.deceasedOn,
  hasPhoto: buildJsonBoolean('exists (select 1 from pet_photos where pet_photos.pet_id = pets.id)'),
  ownerName: owners.name,
  ownerPhone: owners.phone,
};

/** Of two measurements on one day, the one inserted last counts. */
export const LATEST_WEIGHT_SQL = `(
  select weight_kg from weight_measurements where weight_measurements.pet_id = pets.id
  order by measured_on desc, rowid desc limit 1
)`;
