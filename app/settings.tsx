export { SettingsScreen as default } from '@/components/settings/SettingsScreen';
export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';
