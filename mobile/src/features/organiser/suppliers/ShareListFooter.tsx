import * as Clipboard from 'expo-clipboard';
import { View } from 'react-native';

import { Button, getWhatsAppShareUrl, IconButton, useOpenUrl, useToast } from '@/components';

export function ShareListFooter({ text }: { text: string }) {
  const openUrl = useOpenUrl();
  const showToast = useToast();

  async function copyText(): Promise<void> {
    await Clipboard.setStringAsync(text);
    showToast('List copied');
  }

  return (
    <View className="flex-row items-center gap-2">
      <Button
        icon="logo-whatsapp"
        label="Share on WhatsApp"
        className="flex-1"
        onPress={() => openUrl(getWhatsAppShareUrl(text))}
      />
      <IconButton icon="copy-outline" label="Copy this list" onPress={copyText} />
    </View>
  );
}
