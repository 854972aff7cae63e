import { convertCsv } from './importSession';

const EXPECTED_FIELDS = {
  designName: 'Rose',
  size: '140',
  material: 'cashmere-silk',
  season: 'spring-summer',
  year: 2019,
  status: 'rehome',
  acquiredOn: '2021-05-22',
  source: 'Lunaspina',
  notes: '',
};

it.each([
  [
    'French',
    'Nom du carré;Taille;Matière;Saison;Année d’édition;Statut;Acheté le;Lieu d’achat;Prix payé',
    'Rose;Châle 140;Cachemire et soie;P/É;2019;À vendre;samedi 22 mai 2021;Lunaspina;1\u202f250,00 €',
    { priceMinor: 125000, currency: 'EUR' },
  ],
  [
    'German',
    'Motiv;Größe;Material;Saison;Erscheinungsjahr;Status;Gekauft am;Gekauft bei;Preis',
    'Rose;140x140;Kaschmir/Seide;F/S;2019;zu verkaufen;Samstag, 22. Mai 2021;Lunaspina;1.250,00 €',
    { priceMinor: 125000, currency: 'EUR' },
  ],
  [
    'Japanese',
    'デザイン名,サイズ,素材,シーズン,発表年,ステータス,購入日,購入店,購入価格（円）',
    'Rose,カレ140,カシミヤシルク,2019年春夏,２０１９年,売却予定,2021年5月22日(土),Lunaspina,"\\152,800"',
    { priceMinor: 152800, currency: 'JPY' },
  ],
])('reads a spreadsheet in %s', async (_, header, line, expectedPrice) => {
  expect(await convertCsv(`${header}\r\n${line}`)).toMatchObject([
    { ...EXPECTED_FIELDS, ...expectedPrice },
  ]);
});
