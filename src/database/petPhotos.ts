import { eq } from 'drizzle-orm';
import type { Connection } from './createDatabase';
import { petPhotos } from './schema';

export async function findPetPhoto(connection: Connection, petId: string): Promise<string | null> {
  const photo = await connection.select().from(petPhotos).where(eq(petPhotos.petId, petId)).get();
  return photo?.jpegBase64 ?? null;
}

/** A null `jpegBase64` removes the photo. */
export async function replacePetPhoto(
  connection: Connection,
  petId: string,
  jpegBase64: string | null,
): Promise<void> {
  await connection.delete(petPhotos).where(eq(petPhotos.petId, petId));
  if (jpegBase64) await connection.insert(petPhotos).values({ petId, jpegBase64 });
}
