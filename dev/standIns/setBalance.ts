import type { Database } from '../../services/storage/Database';
import { saveWallet, welcomeWallet } from '../../services/storage/wallet';

export const setBalance = (db: Database, seconds: number) =>
  saveWallet(db, { ...welcomeWallet(), packSeconds: seconds });
