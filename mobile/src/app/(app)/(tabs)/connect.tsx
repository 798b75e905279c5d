export { ConnectScreen as default } from '@/features/matches/ConnectScreen';
