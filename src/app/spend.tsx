export { SpendSheet as default } from '@/features/blocking/SpendSheet';
