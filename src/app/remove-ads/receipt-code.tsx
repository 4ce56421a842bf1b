export { ReceiptCodeScreen as default } from '@/screens/receipt-code';
