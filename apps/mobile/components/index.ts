export { playLightHaptic, playSuccessHaptic } from './base/haptics';
export { Icon, type IconName } from './base/icon';
export { IconContainer } from './base/icon-container';
export { Logo } from './base/logo';
export { Text } from './base/text';
export { ThemeProvider, useTheme } from './base/theme-provider';
export { Touchable } from './base/touchable';
export { useIsLargeText } from './base/use-is-large-text';
export { useIsNarrowWindow } from './base/use-is-narrow-window';

export { Button } from './buttons/button';
export { IconButton } from './buttons/icon-button';
export { PillButton } from './buttons/pill-button';

export { BarChart } from './charts/bar-chart';
export { BudgetRing } from './charts/budget-ring';
export { SplitBar } from './charts/split-bar';
export { StatColumns } from './charts/stat-columns';

export { Banner } from './feedback/banner';
export { EmptyState } from './feedback/empty-state';
export { ErrorState } from './feedback/error-state';
export { Skeleton } from './feedback/skeleton';
export { SkeletonCard } from './feedback/skeleton-card';
export { SkeletonRows } from './feedback/skeleton-rows';
export { StatusPill } from './feedback/status-pill';
export { StepDots } from './feedback/step-dots';
export { SuccessMessage } from './feedback/success-message';
export { Timeline, type TimelineItem } from './feedback/timeline';
export { ToastProvider, useToast } from './feedback/toast-provider';

export { Field } from './fields/field';
export { FieldMessage } from './fields/field-message';
export { SearchField } from './fields/search-field';
export { SegmentedControl } from './fields/segmented-control';
export { SelectField } from './fields/select-field';
export { TextField } from './fields/text-field';
export { TextInput } from './fields/text-input';

export { FormAmountField } from './form/form-amount-field';
export { FormCheckbox } from './form/form-checkbox';
export { FormDateField } from './form/form-date-field';
export { FormSegmentedControl } from './form/form-segmented-control';
export { FormSelectField } from './form/form-select-field';
export { FormSwitchRow } from './form/form-switch-row';
export { FormTextField } from './form/form-text-field';
export { SubmitButton } from './form/submit-button';
export { useAmountField } from './form/use-amount-field';
export { useFormField } from './form/use-form-field';

export { Card } from './layout/card';
export { Columns } from './layout/columns';
export { Divider } from './layout/divider';
export { FormScreen } from './layout/form-screen';
export { PageIntro } from './layout/page-intro';
export { Screen } from './layout/screen';
export { ScreenFrame } from './layout/screen-frame';
export { Section } from './layout/section';
export { SectionHeader } from './layout/section-header';
export { navigateBack, StackHeader } from './layout/stack-header';
export { createTabIcon, TabBar } from './layout/tab-bar';
export { TabHeader } from './layout/tab-header';
export { useBottomPadding } from './layout/use-bottom-padding';
export { useScrollProps } from './layout/use-scroll-props';

export { KeyValueRow } from './rows/key-value-row';
export { ListRow } from './rows/list-row';
export { RadioRow } from './rows/radio-row';
export { RowGroup } from './rows/row-group';
export { RowGroupItem } from './rows/row-group-item';
export { SwitchRow } from './rows/switch-row';

export { ConfirmSheet } from './sheets/confirm-sheet';
export { DiscardSheet } from './sheets/discard-sheet';
export { FormSheet } from './sheets/form-sheet';
export { MenuSheet, type MenuAction } from './sheets/menu-sheet';
export { OptionSheet } from './sheets/option-sheet';
export type { Option } from './sheets/options';
export { SheetCoverContext } from './sheets/overlay';
export { Sheet } from './sheets/sheet';
