export { normalizeSystemPath as redirectSystemPath } from '@/features/groups/invite/normalizeSystemPath';
