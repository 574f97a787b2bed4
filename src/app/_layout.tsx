export { AppShell as default } from '@/features/lifecycle/components/AppShell';
