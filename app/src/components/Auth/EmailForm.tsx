import { emailStartSchema } from '@fairsies/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useSendCode } from '../../hooks/useEmailSignIn';
import { Button, Card, ControlledTextField, ErrorBanner } from '../Common';
import Introduction from './Introduction';

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export default function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps) {
  const sendCode = useSendCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailStartSchema),
    defaultValues: { email: defaultEmail },
  });
  const handleSend = handleSubmit(({ email }) => {
    if (!sendCode.isPending) sendCode.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <>
      <Introduction
        title="Sign in or join"
        message="We'll e-mail you a code, so there's no password to remember."
      />
      <Card className="gap-gutter p-5">
        <ControlledTextField
          control={control}
          name="email"
          label="E-mail address"
          placeholder="ana@example.com"
          hint="Other members never see it."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={() => handleSend()}
        />
        <ErrorBanner error={sendCode.error} onRetry={handleSend} />
        <Button label="Send code" isLoading={sendCode.isPending} onPress={handleSend} />
      </Card>
    </>
  );
}
