export { NotFoundScreen as default } from '@/features/lifecycle/NotFoundScreen';
