'use client';

import {
  CODE_DIGITS,
  CODE_LIFETIME_MINUTES,
  codeSchema,
  emailSchema,
  parseOrRefuse,
} from '@lamppost/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';
import { Form } from './Form';
import { TextField } from './TextField';

interface MailCodeFormProps {
  sendCode: (email: string) => Promise<unknown>;
  spendCode: (proof: { email: string; code: string }) => Promise<unknown>;
  /** What the right code does, as in "Sign in". */
  action: string;
  variant?: ComponentProps<typeof Button>['variant'];
}

/** Asks for an address, and then for the code that was mailed to it. */
export function MailCodeForm(props: MailCodeFormProps): ReactNode {
  const [typed, setTyped] = useState('');
  const mail = useMutation({
    async mutationFn() {
      const email = parseOrRefuse(emailSchema, typed);
      await props.sendCode(email);
      return email;
    },
  });

  if (mail.isSuccess) return <CodeStep {...props} email={mail.data} onBack={mail.reset} />;
  return (
    <Form onSubmit={mail.mutate}>
      <TextField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        spellCheck={false}
        placeholder="you@example.com"
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
        error={mail.error}
      />
      <Button type="submit" busy={mail.isPending}>
        Send me a code
      </Button>
    </Form>
  );
}

function CodeStep({
  email,
  sendCode,
  spendCode,
  action,
  variant,
  onBack,
}: MailCodeFormProps & { email: string; onBack: () => void }): ReactNode {
  const [typed, setTyped] = useState('');
  const spend = useMutation({
    mutationFn: async () => spendCode({ email, code: parseOrRefuse(codeSchema, typed) }),
  });
  const resend = useMutation({ mutationFn: () => sendCode(email), onMutate: spend.reset });

  return (
    <Form onSubmit={spend.mutate}>
      <p role="status" className="rounded-control bg-glow px-4 py-3 text-sm">
        We sent {resend.isSuccess ? 'a new code' : 'a code'} to <b className="font-bold">{email}</b>
        . It works once, for {CODE_LIFETIME_MINUTES} minutes.
      </p>
      <TextField
        autoFocus
        label={`${CODE_DIGITS}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
        error={spend.error ?? resend.error}
      />
      <Button type="submit" variant={variant} busy={spend.isPending}>
        {action}
      </Button>
      <div className="flex flex-wrap justify-center">
        <Button
          variant="ghost"
          size="small"
          busy={resend.isPending}
          onClick={() => resend.mutate()}
        >
          Send it again
        </Button>
        <Button variant="ghost" size="small" onClick={onBack}>
          Use another address
        </Button>
      </div>
    </Form>
  );
}
