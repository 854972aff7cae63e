export { normalizeSearchText } from './collection/search';
export { parsePrice } from './scarf/money';
export type { CoreServices } from './services';
export { createStores, type Stores } from './store/createStores';
