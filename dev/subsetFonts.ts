import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

// Writes assets/fonts. The full fonts carry Cyrillic, Greek and Vietnamese, which is most of their
// size. A character outside the subset is drawn in the system font.

const FONTS = [
  ['inter', '400Regular/Inter_400Regular.ttf'],
  ['inter', '600SemiBold/Inter_600SemiBold.ttf'],
  ['montserrat', '700Bold/Montserrat_700Bold.ttf'],
] as const;

const LATIN_CHARACTERS = String.fromCodePoint(...Array(0x180).keys());
const PUNCTUATION_AND_CURRENCIES = '–—‘’“”•…€₡₲';

async function subsetFonts(): Promise<void> {
  for (const [family, path] of FONTS) {
    const sourceDirectory = `node_modules/@expo-google-fonts/${family}`;
    const subset = await subsetFont(
      readFileSync(`${sourceDirectory}/${path}`),
      LATIN_CHARACTERS + PUNCTUATION_AND_CURRENCIES,
      { targetFormat: 'truetype' },
    );
    writeFileSync(`assets/fonts/${path.split('/')[1]}`, subset);
    copyFileSync(`${sourceDirectory}/LICENSE_FONT`, `assets/fonts/${family}.LICENSE`);
  }
}

void subsetFonts();
