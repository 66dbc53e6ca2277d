import type { Services } from '../Services';
import { type Wallet, walletSchema } from './wallet';

type FileServices = Pick<Services, 'files' | 'logError'>;

/** The minutes as they last stood, for when the database is lost. Stores do not restore packs. */
export const WALLET_COPY = 'minutes.json';
/** While this file exists, an erase is under way. It holds all that outlives the erase. */
export const ERASE_NOTE = 'erasing.json';

/** A failure, as on a full disk, is only logged, and leaves any earlier file whole. */
export async function writeWalletFile(
  { files, logError }: FileServices,
  path: string,
  wallet: Wallet,
) {
  try {
    await files.write(`${path}.new`, JSON.stringify(wallet), 'utf8');
    await files.move(`${path}.new`, path);
  } catch (error) {
    logError('copying the minutes to a file', error);
  }
}

/** Nothing when the file is missing or cannot be read. */
export async function readWalletFile({ files, logError }: FileServices, path: string) {
  if (!(await files.exists(path))) return undefined;
  try {
    return walletSchema.parse(JSON.parse(await files.read(path, 'utf8')));
  } catch (error) {
    logError('reading the minutes from a file', error);
    return undefined;
  }
}
