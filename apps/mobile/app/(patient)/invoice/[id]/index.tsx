export { InvoiceDetailScreen as default } from '@/features/invoices/detail/invoice-detail-screen';
