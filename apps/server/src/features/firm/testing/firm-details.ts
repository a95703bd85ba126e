import { type FirmDetails, firmDetailsForm, type InputOf } from '@portal/contract';
import sharp from 'sharp';
import type { Dependencies } from '../../../core/dependencies';
import { findFirm } from '../../../core/firm';
import { transact } from '../../../core/transaction';
import { readFirmDetails, saveFirmDetails } from '../details';

type Form = InputOf<'saveFirmDetails'>['body'];

export const FIRM_FORM: Form = {
  legalName: 'Example & Co Accountants LLP',
  address: '1 Example Street\nSampleton\nZZ1 1ZZ',
  isVatRegistered: true,
  vatNumber: 'GB 999 9999 73',
  accountName: 'Example & Co',
  sortCode: '00-11-22',
  accountNumber: '01234567',
  paymentTermsDays: 14,
  version: 0,
};

/** Saves FIRM_FORM with these changes, for the installation's own firm unless told otherwise. */
export function setFirmDetails(
  portal: { deps: Dependencies },
  { firmId, ...changes }: Partial<Form> & { firmId?: string } = {},
): Promise<FirmDetails> {
  return transact(portal.deps, null, async (tx) => {
    const id = firmId ?? (await findFirm(tx.db))?.id ?? '';
    const { version } = await readFirmDetails(tx, id);
    return saveFirmDetails(tx, id, firmDetailsForm.parse({ ...FIRM_FORM, ...changes, version }));
  });
}

export function sampleLogo(background = '#1F4E79'): Promise<Buffer> {
  return sharp({ create: { width: 300, height: 100, channels: 4, background } })
    .png()
    .toBuffer();
}
