import { useTranslation } from 'react-i18next';
import type { IconName, Option } from '@/components';
import type { Schemas } from '@/lib/api/schemas';

type Category = Schemas['Category'];

export const categories = ['outpatient', 'dental', 'inpatient'] as const satisfies Category[];

export const categoryIcons: Record<Category, IconName> = {
  outpatient: 'body-outline',
  dental: 'sparkles-outline',
  inpatient: 'bed-outline',
};

export function useCategoryLabel(): (category: Category) => string {
  const { t } = useTranslation('contracts');
  return (category) => t(`categories.${category}`);
}

export function useCategoryOptions(): Option<Category>[] {
  const getCategoryLabel = useCategoryLabel();
  return categories.map((value) => ({ value, label: getCategoryLabel(value) }));
}
