import type { OrganiserRegistration } from '@/lib/api/generated';

export interface GolferSheetProps {
  registration: OrganiserRegistration;
  onClose: () => void;
}
