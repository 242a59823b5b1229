import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useUpdateInvoice, type Invoice } from '@/features/invoices/queries';
import { useIsOnline } from '@/features/offline/connectivity';
import { getProblem } from '@/lib/api/problem';
import { useFormat } from '@/lib/format';
import {
  fieldNames,
  isTextField,
  listUnsavedFields,
  reviewSchema,
  toReviewValues,
  type ReviewFieldName,
  type ReviewFields,
  type ReviewValues,
} from './review-schema';
import { useUnsavedEdits } from './use-unsaved-edits';

export interface ReviewForm {
  form: UseFormReturn<ReviewValues, unknown, ReviewFields>;
  unsavedFields: ReviewFieldName[];
  isSaving: boolean;
  /** A text field calls this on blur. The other fields are saved when they change. */
  saveField: (name: ReviewFieldName) => Promise<void>;
  /** Removes the device's copy of the unsaved edits. Call it before leaving without them. */
  clearStoredEdits: () => void;
  choosePerson: (personId: string) => void;
  /** False while the field shows the account holder only because that is its default. */
  isPersonChosen: () => boolean;
  /** Records the answer "none of these", which the server stores like no answer. */
  declineSubLimits: () => void;
  isSubLimitAnswered: (invoice: Invoice) => boolean;
}

/**
 * Saves each edit by itself, so that the server's contract suggestion and estimate stay current.
 * A field follows the server's value until the user edits it, and is never overwritten afterwards.
 * An unsaved edit stays on the device. When the form opens again, it is restored and saved unless
 * the server's value has changed meanwhile.
 */
export function useReviewForm(invoice: Invoice, isCached: boolean): ReviewForm {
  const { formatAmountInput } = useFormat();
  const isOnline = useIsOnline();
  const updateMutation = useUpdateInvoice(invoice.id);
  const { getEdits, setEdits, flushEdits } = useUnsavedEdits(invoice.id);
  const [restoredEdits] = useState(getEdits);
  const editedFields = useRef(new Set(restoredEdits.map(({ name }) => name)));
  // The server value behind each restored edit, until the user edits that field again.
  const expectedValues = useRef(
    new Map(restoredEdits.map((edit) => [edit.name, edit.serverValue])),
  );
  const [declinedContractId, setDeclinedContractId] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: {
      ...toReviewValues(invoice, formatAmountInput),
      ...Object.fromEntries(restoredEdits.map(({ name, value }) => [name, value])),
    },
  });
  const values = useWatch({ control: form.control });
  const unsavedFields = listUnsavedFields(values, invoice);

  useEffect(() => {
    expectedValues.current.forEach((expectedValue, name) => {
      if (invoice[name] !== expectedValue) editedFields.current.delete(name);
    });
    const serverValues = toReviewValues(invoice, formatAmountInput);
    for (const name of fieldNames) {
      if (!editedFields.current.has(name)) form.setValue(name, serverValues[name]);
    }
  }, [form, formatAmountInput, invoice]);

  useEffect(() => {
    const names = listUnsavedFields(values, invoice).filter((name) =>
      editedFields.current.has(name),
    );
    setEdits(
      names.map((name) => ({ name, value: form.getValues(name), serverValue: invoice[name] })),
    );
  }, [form, invoice, setEdits, values]);

  function markFieldEdited(name: ReviewFieldName): void {
    editedFields.current.add(name);
    expectedValues.current.delete(name);
  }

  async function saveField(name: ReviewFieldName): Promise<void> {
    if (!editedFields.current.has(name)) return;
    const result = reviewSchema.shape[name].safeParse(form.getValues(name));
    if (!result.success) {
      await form.trigger(name);
      return;
    }
    try {
      await updateMutation.mutateAsync({ [name]: result.data });
    } catch (error) {
      // After any other failure the field stays unsaved, and Submit or Save draft reports it.
      const fieldError = getProblem(error)?.errors.find(({ field }) => field === name);
      if (fieldError) form.setError(name, { message: fieldError.code });
      await flushEdits();
    }
  }

  const handleEdit = useEffectEvent((name: ReviewFieldName) => {
    markFieldEdited(name);
    form.clearErrors(name);
    if (!isTextField(name)) void saveField(name);
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          const fieldName = fieldNames.find((candidate) => candidate === name);
          if (fieldName && type === 'change') handleEdit(fieldName);
        },
      }),
    [form],
  );

  // A cached invoice cannot tell whether a restored edit is outdated.
  const isInvoiceCurrent = isOnline && !isCached;
  const saveUnsavedFields = useEffectEvent(() => unsavedFields.forEach(saveField));
  useEffect(() => {
    if (isInvoiceCurrent) saveUnsavedFields();
  }, [isInvoiceCurrent]);

  return {
    form,
    unsavedFields,
    isSaving: updateMutation.isPending,
    saveField,
    clearStoredEdits: () => setEdits([]),
    choosePerson(personId) {
      markFieldEdited('insured_person_id');
      form.setValue('insured_person_id', personId);
    },
    isPersonChosen: () =>
      editedFields.current.has('insured_person_id') || invoice.insured_person_id !== null,
    declineSubLimits: () => setDeclinedContractId(invoice.contract_id),
    isSubLimitAnswered: ({ contract_id, sub_limit_id }) =>
      sub_limit_id !== null || contract_id === declinedContractId,
  };
}
