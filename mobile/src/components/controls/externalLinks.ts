import * as Linking from 'expo-linking';

import { useToast } from '../feedback/Toast';

/** Returns a function that opens a URL in another app, and shows a toast when no app accepts it. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();

  return (url) => {
    Linking.openURL(url).catch(() => {
      showToast('This phone has no app that can open that.', 'danger');
    });
  };
}

/** Returns the URL that opens WhatsApp's recipient picker with `message` filled in. */
export function getWhatsAppShareUrl(message: string): string {
  return `https://wa.me/?text=${encodeURIComponent(message)}`;
}

/** Returns the URL that opens the WhatsApp chat with `phone`, which is in E.164 format. */
export function getWhatsAppChatUrl(phone: string): string {
  return `https://wa.me/${phone.replace('+', '')}`;
}
