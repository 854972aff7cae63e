import { indexSpellings, splitWords } from './spellings';
import { normalizeSearchText } from '../../collection/search';
import type { ScarfMaterial, ScarfSeason, ScarfSize, ScarfStatus } from '../../scarf/fields';

const MATERIAL_BY_SPELLING = indexSpellings<ScarfMaterial>({
  'silk-twill':
    'silk twill, twill, twill silk, twill de soie, seidentwill, twill di seta, シルクツイル',
  'silk-mousseline': `silk mousseline, mousseline, mousseline silk, mousseline de soie, chiffon,
    silk chiffon, chiffon silk, silk muslin, seidenchiffon, シルクシフォン, シルクモスリン`,
  'cashmere-silk': `cashmere silk, silk cashmere, cash silk, cs, cachemire soie, soie cachemire,
    kaschmir seide, カシミヤシルク, カシミアシルク`,
  wool: 'wool, merino, merino wool, laine, wolle, lana, ウール',
  cotton: 'cotton, coton, baumwolle, cotone, algodon, コットン',
  other: 'other, autre',
});
const SEASON_BY_SPELLING = indexSpellings<ScarfSeason>({
  'spring-summer': `spring summer, ss, spring, summer, pe, printemps ete, printemps, ete, fs,
    fruhjahr sommer, fruhling sommer, primavera estate, 春夏, 年春夏`,
  'autumn-winter': `autumn winter, fall winter, aw, fw, autumn, fall, winter, ah, automne hiver,
    automne, hiver, hw, herbst winter, autunno inverno, 秋冬, 年秋冬`,
  none: 'none, no season',
});
const STATUS_BY_SPELLING = indexSpellings<ScarfStatus>({
  keep: `keep, keeper, keeping, kept, own, owned, have, in collection, garder, a garder, behalten,
    所有`,
  unsure: 'unsure, not sure, maybe, undecided, uncertain, incertain, unsicher, 検討中',
  rehome: `rehome, to rehome, rehoming, sell, to sell, selling, for sale, swap, trade, donate,
    give away, a vendre, verkaufen, zu verkaufen, 売却予定`,
  want: `want, wanted, wish, wish list, to buy, looking for, iso, grail, recherche, souhaite, wunsch,
    wunschliste, 欲しい`,
});
// No status means "no longer owned", so these take the nearest one.
const NEAREST_STATUS_BY_SPELLING = indexSpellings({
  rehome: `sold, rehomed, given away, gave away, vendu, vendue, verkauft, verschenkt, venduto,
    vendido, 売却済, 売却済み`,
});
// Each size has its inch equivalents, as sellers round them.
const SIZE_BY_SPELLING = indexSpellings<ScarfSize>({
  '45': '45, 17 in, 18 in, gavroche, gavroche 45',
  '65': '65, 26 in',
  '70': '70, 27 in, 28 in',
  '90': '90, 35 in, 36 in',
  '140': '140, 54 in, 55 in, 56 in',
  other: 'other',
});
const IGNORED_WORD_PATTERN = /^(\d+|and|et|und|in|pure|blend)$/;
const IGNORED_SIZE_TEXT_PATTERN = /[.,]0+\b|carre|カレ|square|shawl|chale|cms?\.?|センチ/g;
const INCH_UNIT_PATTERN = /"|''|inch(es)?|in\b/g;
const SQUARE_PATTERN = /^(\d+)(?:[x×*]\1)?$/;

function getSpelling(text: string): string {
  return splitWords(text)
    .filter((word) => !IGNORED_WORD_PATTERN.test(word))
    .join('');
}

/** Plain "silk" gives null, because the weave would be a guess. */
export function parseMaterialCell(text: string): ScarfMaterial | null {
  return MATERIAL_BY_SPELLING.get(getSpelling(text)) ?? null;
}

export function parseSeasonCell(text: string): ScarfSeason | null {
  return SEASON_BY_SPELLING.get(getSpelling(text)) ?? null;
}

export function parseStatusCell(text: string): ScarfStatus | null {
  return STATUS_BY_SPELLING.get(splitWords(text).join('')) ?? null;
}

export function findNearestStatus(text: string): ScarfStatus | null {
  return NEAREST_STATUS_BY_SPELLING.get(getSpelling(text)) ?? null;
}

/** Returns whether `text` reads like the heading of a group of rows, such as "WISH LIST" or "90 cm". */
export function isSectionLabel(text: string): boolean {
  const choice = parseStatusCell(text) ?? findNearestStatus(text) ?? parseSizeCell(text);
  return choice !== null || text.endsWith(':');
}

/** Returns whether a header such as "Size (in)" gives inches as the unit of its column. */
export function isInchHeader(header: string): boolean {
  const text = normalizeSearchText(header);
  return /"|\binch|\bins?\W*$/.test(text) && !text.includes('cm');
}

export function parseSizeCell(text: string): ScarfSize | null {
  const measurement = normalizeSearchText(text).replace(IGNORED_SIZE_TEXT_PATTERN, '');
  const unitless = measurement.replace(INCH_UNIT_PATTERN, '');
  const spelling = unitless.replace(/ /g, '').replace(SQUARE_PATTERN, '$1');
  return SIZE_BY_SPELLING.get(unitless === measurement ? spelling : `${spelling}in`) ?? null;
}
