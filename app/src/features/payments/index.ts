export { paymentsFeature } from './feature';
export { usePayment } from './use-payment';
