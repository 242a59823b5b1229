import type { ReactElement } from 'react';
import { ContractLoader } from '../contract-loader';
import { ContractForm } from './contract-form';

export function NewContractScreen(): ReactElement {
  return <ContractForm />;
}

export function EditContractScreen(): ReactElement {
  return <ContractLoader>{(contract) => <ContractForm contract={contract} />}</ContractLoader>;
}
