export { CalculatorScreen as default } from '@/components/calculator/CalculatorScreen';
export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';
