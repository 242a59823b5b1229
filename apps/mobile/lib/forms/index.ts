export {
  allowBlank,
  amountSchema,
  calendarDateSchema,
  createTextSchema,
  emailSchema,
  ibanSchema,
} from './schemas';
export { useDiscardGuard, type DiscardPrompt } from './use-discard-guard';
export { useFormSubmit, type FormSubmit } from './use-form-submit';
export { useValidationMessage } from './use-validation-message';
