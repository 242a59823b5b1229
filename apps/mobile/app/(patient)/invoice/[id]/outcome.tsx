export { OutcomeScreen as default } from '@/features/invoices/outcome-screen';
