export { Shell as default } from '@/components/frame/Shell';
export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';
