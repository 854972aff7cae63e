import {
  SCARF_MATERIALS,
  SCARF_SEASONS,
  SCARF_SIZES,
  SCARF_STATUSES,
} from '@silkfold/core/scarf/fields';

import { SAMPLE_SCARVES, type SeedScarf } from './sampleScarves';

const SUBJECTS =
  'Jardin Brides Cavaliers Éventails Rêverie Constellation Orchidées Carrousel Mosaïque Voyage Plumes Cœurs Lanternes Marées Arabesques Жар-птица 桜 Herbier Équinoxe Volière'.split(
    ' ',
  );
const SETTINGS = [
  'd’Hiver',
  'de Gala',
  'du Levant',
  'à Minuit',
  'de Venise',
  'sous la Lune',
  'd’Été',
  'de Samarcande',
  'en Fleurs',
  'du Nil',
  'de Kyōto',
  'des Îles',
];
const FIRST_NAMES =
  'Inès Théo Maëlle Odile Anselm Noémie Søren Łucja Hugo Yuki Amara Benoît Clara Dimitri Elif'.split(
    ' ',
  );
const LAST_NAMES =
  'Varnecourt Orsavelle Calderoux Brévannec Thornquist Sauvetaire Aubrenne Kestrane Delmarais Østergaard Quillon Ravenel Mirecourt Ishimori Weißdorn Lunaspina Pellworth Farrowby Gallinet Norvane'.split(
    ' ',
  );
const CURRENCY_CODES = ['EUR', 'EUR', 'GBP', 'USD', 'JPY'];
const NOTE_SENTENCES = SAMPLE_SCARVES.flatMap(
  (scarf) => scarf.notes?.match(/[^.\s][^.]*\./g) ?? [],
);

/** Returns `count` varied scarves. The same `seed` gives the same scarves. */
export function generateScarves(count: number, seed = 1): SeedScarf[] {
  let state = seed;

  // The Park–Miller generator; Math.random cannot be seeded.
  function drawInteger(min: number, max: number): number {
    state = (state * 48271) % 2147483647;
    return min + (state % (max - min + 1));
  }

  function drawItem<Item>(items: readonly Item[]): Item {
    return items[drawInteger(0, items.length - 1)] as Item;
  }

  function drawOptional<Value>(value: Value): Value | null {
    return drawInteger(1, 10) === 1 ? null : value;
  }

  return Array.from({ length: count }, () => ({
    designName: `${drawItem(SUBJECTS)} ${drawItem(SETTINGS)} No. ${drawInteger(1, 999)}`,
    designer: drawOptional(`${drawItem(FIRST_NAMES)} ${drawItem(LAST_NAMES)}`),
    size: drawOptional(drawItem(SCARF_SIZES)),
    material: drawOptional(drawItem(SCARF_MATERIALS)),
    season: drawItem(SCARF_SEASONS),
    year: drawOptional(drawInteger(1937, 2026)),
    status: drawItem(['keep', 'keep', 'keep', ...SCARF_STATUSES] as const),
    notes: Array.from({ length: drawInteger(0, 6) }, () => drawItem(NOTE_SENTENCES)).join(' '),
    acquiredOn: drawOptional(
      new Date(Date.UTC(1985, 0, drawInteger(1, 15_000))).toISOString().slice(0, 10),
    ),
    source: drawItem(SAMPLE_SCARVES).source ?? null,
    ...drawOptional({ priceMinor: drawInteger(40, 900) * 100, currency: drawItem(CURRENCY_CODES) }),
    photoFileNames: drawOptional(drawItem(SAMPLE_SCARVES).photoFileNames) ?? [],
  }));
}
