import { View } from 'react-native';

import { formatMoney } from '@/lib/formatting';

import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../primitives/Text';

/** A footer is fixed, so a higher scale would leave little room for the content. */
const MAX_FOOTER_FONT_SCALE = 1.4;

interface AmountFooterProps {
  label: string;
  /** `null` while the server has not priced anything yet. */
  amount: number | null;
  action: ButtonProps;
}

/** An amount beside a screen's main action. The action wraps below when both do not fit. */
export function AmountFooter({ label, amount, action }: AmountFooterProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <View accessible className="max-w-full grow">
        <Text variant="secondary" maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}>
          {label}
        </Text>
        <Text variant="heading">{amount === null ? 'PKR —' : formatMoney(amount)}</Text>
      </View>
      <Button className="min-w-28 grow" {...action} />
    </View>
  );
}

/** One centred sentence under a footer's button, such as why it is disabled. */
export function FooterNote({ text }: { text: string }) {
  return (
    <Text variant="secondary" maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE} className="text-center">
      {text}
    </Text>
  );
}
