export { StackLayout as default } from '@/features/navigation/stack-layout';
