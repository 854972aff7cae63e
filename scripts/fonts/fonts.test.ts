import { openSync } from 'fontkit';
import { tmpdir } from 'node:os';

import { ICON_NAMES } from './iconNames';
import { writeIconFont } from './writeIconFont';
import glyphMap from '../../assets/fonts/Ionicons.json';

function layOutText(fontPath, text, features = []) {
  const { glyphs, positions } = openSync(fontPath).layout(text, features);
  return { outlines: glyphs.map((glyph) => glyph.path.toSVG()), positions };
}

describe.each(['400Regular', '500Medium', '600SemiBold'])('the Inter %s subset', (weight) => {
  const subsetPath = `assets/fonts/Inter_${weight}.ttf`;
  const sourcePath = require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

  it.each([
    ['Latin', 'Cœur d’Été, AVATAR, Łódź, Şəki, Straße'],
    ['Vietnamese', 'Lụa Hà Đông, Nguyễn'],
    ['Greek', 'Μετάξι Σουφλίου, Ἑρμῆς'],
    ['Cyrillic', 'Жар-птица, Київ, Ђорђе'],
    ['punctuation', '“90 × 90” – «№ 7» · (1965–70)… —'],
    ['currency signs', '$ £ € ¥ ₩ ₹ ₽ ₺ ₫ ₪ ฿'],
  ])('lays out %s as the full font does', (_, text) => {
    expect(layOutText(subsetPath, text)).toEqual(layOutText(sourcePath, text));
  });

  it('gives every digit the same width with the tnum feature', () => {
    const { positions } = layOutText(subsetPath, '0123456789', ['tnum']);

    expect(new Set(positions.map(({ xAdvance }) => xAdvance)).size).toBe(1);
  });
});

describe('the Ionicons subset', () => {
  it('maps the names in ICON_NAMES', () => {
    expect(Object.keys(glyphMap)).toEqual(ICON_NAMES);
  });

  it('draws every icon as the full font does', () => {
    const text = String.fromCodePoint(...Object.values(glyphMap));

    expect(layOutText('assets/fonts/Ionicons.ttf', text)).toEqual(
      layOutText('scripts/fonts/Ionicons.ttf', text),
    );
  });

  it('rejects a name that Ionicons lacks', async () => {
    await expect(writeIconFont(['scarf'], tmpdir())).rejects.toThrow('No glyph named "scarf"');
  });
});
