export { BaseScreen as default } from '@/components/base/BaseScreen';
export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';
