import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  DiscardSheet,
  FormScreen,
  FormSegmentedControl,
  FormTextField,
  ListRow,
  navigateBack,
  RowGroup,
  StackHeader,
  SubmitButton,
  useToast,
} from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { useRequestPushPermission } from '@/features/push/use-request-push-permission';
import { useProfile } from '@/features/session/profile';
import type { Schemas } from '@/lib/api/schemas';
import { normalizeIdentifier } from '@/lib/format';
import { createTextSchema, useDiscardGuard, useFormSubmit } from '@/lib/forms';
import { OrderSheet } from './order-sheet';
import { useCreateFlyerOrder, useFlyerOrders } from './queries';

const MAX_LINE_LENGTH = 120;
const quantityOptions = [50, 100, 200].map((value) => ({ value, label: String(value) }));

const orderSchema = z.object({
  quantity: z.number(),
  street: createTextSchema(MAX_LINE_LENGTH),
  postcode: z
    .string()
    .transform(normalizeIdentifier)
    .refine((postcode) => /^\d{5}$/.test(postcode), 'invalid_postcode'),
  city: createTextSchema(MAX_LINE_LENGTH),
});

type OrderValues = z.output<typeof orderSchema>;

function hasSameValues(first: OrderValues, second: OrderValues): boolean {
  return orderSchema
    .keyof()
    .options.every(
      (field) => normalizeIdentifier(`${first[field]}`) === normalizeIdentifier(`${second[field]}`),
    );
}

export function FlyerOrderScreen(): ReactElement {
  const { t } = useTranslation('flyers', { keyPrefix: 'form' });
  const showToast = useToast();
  const requestPushPermission = useRequestPushPermission();
  const profile = useProfile();
  const [orderId, setOrderId] = useState(randomUUID);
  const [earlierOrder, setEarlierOrder] = useState<Schemas['FlyerOrder'] | null>(null);
  const creation = useCreateFlyerOrder();
  const latestOrder = useFlyerOrders().data?.[0];
  const { quantity = 100, street = '', postcode = '', city = '' } = latestOrder ?? {};
  const form = useForm({
    resolver: zodResolver(orderSchema),
    defaultValues: { quantity, street, postcode, city },
  });
  const { discardPrompt, allowLeave } = useDiscardGuard(form.formState.isDirty);

  const submit = useFormSubmit(form, async (values) => {
    const order = await creation.mutateAsync({ id: orderId, ...values });
    // After a lost response, the server answers with the first attempt and ignores later edits.
    if (!hasSameValues(order, values)) {
      setEarlierOrder(order);
      setOrderId(randomUUID());
      return;
    }
    showToast({ tone: 'success', message: t('ordered') });
    requestPushPermission();
    allowLeave();
    navigateBack();
  });

  return (
    <FormScreen
      header={<StackHeader title={t('title')} />}
      footer={<SubmitButton {...submit} icon="cube-outline" label={t('submit')} />}
    >
      <OfflineBanner />
      <RowGroup>
        <ListRow
          icon="newspaper-outline"
          title={profile.practice_name ?? ''}
          subtitle={t('description')}
        />
      </RowGroup>
      <FormSegmentedControl
        control={form.control}
        name="quantity"
        label={t('quantity')}
        options={quantityOptions}
      />
      <FormTextField
        control={form.control}
        name="street"
        label={t('street')}
        autoComplete="address-line1"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('postcode')}
      />
      <FormTextField
        control={form.control}
        name="postcode"
        label={t('postcode')}
        autoComplete="postal-code"
        inputMode="numeric"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormTextField
        control={form.control}
        name="city"
        label={t('city')}
        hint={t('deliveryHint')}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {earlierOrder && (
        <OrderSheet
          order={earlierOrder}
          warning={t('alreadyOrdered')}
          onClose={() => setEarlierOrder(null)}
        />
      )}
      <DiscardSheet {...discardPrompt} />
    </FormScreen>
  );
}
