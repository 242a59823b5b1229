export { InvoicesScreen as default } from '@/features/invoices/list/invoices-screen';
