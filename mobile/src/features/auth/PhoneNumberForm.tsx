import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Banner, Button, Card, Text, TextField } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useRequestCodeMutation } from '@/lib/api/generated';
import { formatPhone } from '@/lib/formatting';
import { parseMobileNumber, phoneSchema } from '@/lib/forms/phoneSchema';
import { setFormErrors } from '@/lib/forms/setFormErrors';

const COUNTRY_CODE = '+92';
const formSchema = z.object({ phone: phoneSchema });

/** Shows a complete number as `300 123 4567`, after the field's prefix, and leaves other text alone. */
function formatTypedNumber(text: string): string {
  const phone = parseMobileNumber(text);
  return phone ? formatPhone(phone).replace(`${COUNTRY_CODE} `, '') : text;
}

function openCodeScreen(phone: string, resendAfterSeconds: number | undefined): void {
  router.navigate({ pathname: '/sign-in-code', params: { phone, resendAfterSeconds } });
}

export function PhoneNumberForm() {
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { phone: '' } });
  const { field } = useController({ control: form.control, name: 'phone' });
  const { errors, isSubmitting } = form.formState;

  const sendCode = form.handleSubmit(async ({ phone }) => {
    const result = await requestCode({ body: { phone } });
    if (!result.error) return openCodeScreen(phone, result.data.resendAfterSeconds);

    const error = toRequestError(result.error);
    // A code is already on its way, as after a lost response or after going back.
    if (error.code === 'resend_too_soon') return openCodeScreen(phone, error.retryAfterSeconds);
    setFormErrors(form, error);
  });

  return (
    <Card>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          Your mobile number
        </Text>
        <Text variant="secondary">We will text you a 6-digit code.</Text>
      </View>
      <TextField
        hideLabel
        label="Mobile number"
        prefix={COUNTRY_CODE}
        placeholder="300 123 4567"
        keyboardType="phone-pad"
        autoComplete="tel"
        value={field.value}
        error={errors.phone?.message}
        onChangeText={(text) => field.onChange(formatTypedNumber(text))}
        onSubmitEditing={() => sendCode()}
      />
      {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      <Button label="Send code" loading={isSubmitting} onPress={() => sendCode()} />
    </Card>
  );
}
