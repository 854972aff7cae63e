import type { AccountStorage } from './accountStorage';
import type { ScarfRepository } from '../db/repository';
import type { CoreServices } from '../services';

export interface AccountContext extends CoreServices {
  repository: ScarfRepository;
  accountStorage: AccountStorage;
}
