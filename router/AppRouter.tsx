export { FullRouter as AppRouter } from '@/router/FullRouter';
