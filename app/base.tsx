export { BaseScreen as default } from '@/components/laterScreens';
export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';
