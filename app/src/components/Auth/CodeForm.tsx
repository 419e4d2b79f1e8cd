import {
  emailVerificationSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@fairsies/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useSendCode, useVerifyCode } from '../../hooks/useEmailSignIn';
import { isRefusal } from '../../services/apiErrors';
import { showErrorToast, showToast } from '../../utils/showToast';
import { Button, Card, ControlledTextField, ErrorBanner } from '../Common';
import Introduction from './Introduction';

const codeFormSchema = emailVerificationSchema.pick({ code: true });

export default function CodeForm({ email }: { email: string }) {
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode(email);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const refusalMessage = isRefusal(verifyCode.error) ? verifyCode.error.message : undefined;

  const handleVerify = handleSubmit(({ code }) => {
    if (!verifyCode.isPending) verifyCode.mutate(code);
  });
  const handleCodeChange = (code: string) => {
    if (signInCodeSchema.safeParse(code).success) void handleVerify();
    else if (verifyCode.isError) verifyCode.reset();
  };
  const handleResend = () =>
    sendCode.mutate(email, {
      onError: showErrorToast,
      onSuccess() {
        reset();
        verifyCode.reset();
        showToast({ type: 'success', title: 'A new code is on its way' });
      },
    });

  return (
    <>
      <Introduction title="Check your e-mail" message={`We sent a code to ${email}`} />
      <Card className="gap-gutter p-5">
        <ControlledTextField
          control={control}
          name="code"
          label={`${SIGN_IN_CODE_LENGTH}-digit code`}
          icon="keypad-outline"
          hint={`It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
          error={refusalMessage}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={{ letterSpacing: 4, fontWeight: '600' }}
          onChangeText={handleCodeChange}
          onSubmitEditing={() => handleVerify()}
        />
        {!refusalMessage && <ErrorBanner error={verifyCode.error} onRetry={handleVerify} />}
        <Button label="Sign in" isLoading={verifyCode.isPending} onPress={handleVerify} />
      </Card>
      <Button
        label="Send a new code"
        variant="plain"
        isLoading={sendCode.isPending}
        onPress={handleResend}
      />
    </>
  );
}
