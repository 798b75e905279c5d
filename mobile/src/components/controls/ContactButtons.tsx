import { View } from 'react-native';

import { getWhatsAppChatUrl, useOpenUrl } from './externalLinks';
import { IconButton } from './IconButton';

interface ContactButtonsProps {
  name: string;
  /** In E.164 format. */
  phone: string;
}

export function ContactButtons({ name, phone }: ContactButtonsProps) {
  const openUrl = useOpenUrl();

  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="call-outline"
        label={`Call ${name}`}
        onPress={() => openUrl(`tel:${phone}`)}
      />
      <IconButton
        icon="logo-whatsapp"
        label={`Message ${name} on WhatsApp`}
        onPress={() => openUrl(getWhatsAppChatUrl(phone))}
      />
    </View>
  );
}
