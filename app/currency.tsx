export { CurrencyScreen as default } from '@/components/currency/CurrencyScreen';
export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';
