import { pickDate } from './pick-date';
import { fillField, pressButton } from './user-actions';

/** Fills the required fields of the contract form, with a start on 2025-03-01. */
export async function fillContractForm() {
  await fillField('Insurer', 'Elbtal Versicherung');
  await fillField('Policy number', '88-120-553');
  await fillField('Email for invoices', 'leistung@elbtal.example');
  await pickDate('Start date', '2025-03-01');
}

/** Saves the form and confirms its new claims address. */
export async function saveNewContract() {
  await pressButton('Save contract');
  await pressButton('Yes, it’s right');
}
