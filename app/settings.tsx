import { deferred } from '@/components/ui/deferred';

export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';

export default deferred(async () => (await import('@/components/settings/SettingsScreen')).SettingsScreen);
