export { BoardSearchScreen as default } from '@/features/matches/board/BoardSearchScreen';
