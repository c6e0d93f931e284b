export { UnitsScreen as default } from '@/components/units/UnitsScreen';
export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';
