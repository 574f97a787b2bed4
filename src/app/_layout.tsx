export { AppShell as default } from '@/features/lifecycle/components/AppShell';

// Home lies beneath any screen that a link opens.
export const unstable_settings = { anchor: 'index' };
