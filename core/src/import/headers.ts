import { indexSpellings, splitWords } from './cells/spellings';
import type { CsvColumnName } from '../export/csvColumns';
import { isCurrencyCode } from '../scarf/currencies';

// When two columns name one field, the earlier spelling takes precedence.
const FIELD_BY_HEADER = indexSpellings<CsvColumnName>({
  designName: `design name, scarf name, name, title, design, design title, name of design, scarf,
    scarves, item name, item, product name, product, pattern name, pattern, model, titre, nom, titel,
    titolo, titulo, nome, nombre, nom du carre, nom du foulard, modele, bezeichnung, motiv, modell,
    デザイン名, 柄名, 商品名, タイトル, 名称, 名前`,
  designer: `designer, designer name, artist, artist name, designer artist, artist designer,
    designed by, illustrator, creator, dessinateur, artiste, auteur, createur, kunstler, artista,
    disenador, デザイナー, 作家, maker, brand, house, marque, marke, ブランド`,
  size: `size, scarf size, format, dimensions, measurements, taille, mesures, grosse, groesse, misura,
    tamano, サイズ`,
  sizeOther: 'other size, size other',
  material: `material, materials, fabric, composition, fibre, fiber, matiere, materiaux,
    materiaux techniques, tissu, stoff, materiale, 素材`,
  season: 'season, saison, stagione, temporada, シーズン',
  year: `year, year issued, year of issue, issue year, release year, year released, design year,
    issued, released, annee, millesime, annee d edition, jahr, erscheinungsjahr, anno, ano, 発表年,
    発売年`,
  status: 'status, decision, statut, stato, estado, ステータス',
  acquiredOn: `acquired on, date acquired, acquired date, acquisition date, date of acquisition,
    purchase date, date purchased, date of purchase, date bought, purchased on, bought on, acquired,
    purchased, bought, date d achat, date d acquisition, kaufdatum, data di acquisto,
    fecha de compra, achete le, gekauft am, 購入日, date, datum, data, fecha, 日付`,
  source: `source, bought from, purchased from, acquired from, bought at, purchased at, where bought,
    where purchased, place of purchase, seller, shop, store, vendor, boutique, from, where, vendeur,
    lieu d achat, achete chez, quelle, gekauft bei, 購入店, 購入先, 購入場所`,
  priceMinor: `price, price paid, purchase price, paid, amount paid, cost, amount, prix,
    prix d achat, prix paye, preis, kaufpreis, prezzo, precio, 購入価格, 購入金額, 価格, 金額`,
  currency: 'currency, currency code, devise, wahrung, valuta, moneda, 通貨',
  notes: `notes, note, comments, comment, remarks, story, commentaires, remarques, notizen,
    bemerkungen, bemerkung, commentaire, notas, メモ, 備考, description`,
  id: 'silkfold id',
});
const HEADER_SPELLINGS = [...FIELD_BY_HEADER.keys()];
const UNIT_WORDS = ['in', 'en', 'cm', 'inches'];
const BRACKETED_TEXT_PATTERN = /[([（].*?[)\]）]/g;
const TRANSACTION_PATTERN = /bought|buy|purchas|acqui|receiv|sold|ach[ae]t|kauf|compra|購入/i;
const MAX_HEADER_LENGTH = 80;

interface HeaderMatch {
  field: CsvColumnName;
  /** Lower is a better match. */
  rank: number;
}

/** Finds the field that `header` names, ignoring case, accents, punctuation and units. */
export function matchHeader(header: string): HeaderMatch | null {
  if (header.length > MAX_HEADER_LENGTH) return null;
  // Text in brackets can change the meaning, as in "Price (retail)", so a match without it ranks last.
  const match =
    matchSpelling(header, 0) ??
    matchSpelling(header.replace(BRACKETED_TEXT_PATTERN, ''), HEADER_SPELLINGS.length);
  // "Year (bought)" is not the year of the design.
  return match?.field === 'year' && TRANSACTION_PATTERN.test(header) ? null : match;
}

function matchSpelling(text: string, rankOffset: number): HeaderMatch | null {
  const spelling = splitWords(text)
    .filter((word) => !UNIT_WORDS.includes(word) && !isCurrencyCode(word.toUpperCase()))
    .join('');
  const field = FIELD_BY_HEADER.get(spelling);
  return field ? { field, rank: rankOffset + HEADER_SPELLINGS.indexOf(spelling) } : null;
}

export function countKnownHeaders(cells: readonly string[]): number {
  return cells.filter((cell) => cell !== '' && matchHeader(cell) !== null).length;
}
