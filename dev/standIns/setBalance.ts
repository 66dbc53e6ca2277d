import type { Database } from '../../services/storage/Database';
import { saveWallet, createWelcomeWallet } from '../../services/storage/wallet';

export const setBalance = (db: Database, seconds: number) =>
  saveWallet(db, { ...createWelcomeWallet(), packSeconds: seconds });
