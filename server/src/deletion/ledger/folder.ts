import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { SetupError, type Config } from '../../platform/config';

/** At the start, so that the operator learns of a mistake before the first runner who leaves does. */
export async function prepareLedgerFolder({ LEDGER_DIR, DATA_DIR }: Config): Promise<void> {
  if ((LEDGER_DIR + path.sep).startsWith(DATA_DIR + path.sep)) {
    throw new SetupError('LEDGER_DIR must lie outside DATA_DIR, or a restore would take it back');
  }
  try {
    await mkdir(LEDGER_DIR, { recursive: true, mode: 0o700 });
    await access(LEDGER_DIR, constants.W_OK);
  } catch (error) {
    throw new SetupError(`LEDGER_DIR cannot be written to: ${(error as Error).message}`);
  }
}
