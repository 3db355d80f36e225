import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold';
import { Rubik_800ExtraBold } from '@expo-google-fonts/rubik/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FONT_FAMILY } from '@/theme/typography';

const FONT_URLS_BY_WEIGHT = {
  400: Rubik_400Regular,
  500: Rubik_500Medium,
  700: Rubik_700Bold,
  800: Rubik_800ExtraBold,
};

/** Downloads the fonts that a phone build embeds, so that they are also there offline. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_URLS_BY_WEIGHT).map(
    ([weight, url]) => new FontFace(FONT_FAMILY, `url("${url}")`, { weight }),
  );
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all([Ionicons.loadFont(), ...fontFaces.map((fontFace) => fontFace.load())]);
}
