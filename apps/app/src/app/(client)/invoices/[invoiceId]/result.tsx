export { PaymentResultScreen as default } from '@/features/payments/result-screen';
