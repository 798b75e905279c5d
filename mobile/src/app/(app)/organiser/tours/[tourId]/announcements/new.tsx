export { ComposeAnnouncementScreen as default } from '@/features/organiser/announcements/ComposeAnnouncementScreen';
