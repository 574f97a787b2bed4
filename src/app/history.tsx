export { HistoryScreen as default } from '@/features/settings/HistoryScreen';
