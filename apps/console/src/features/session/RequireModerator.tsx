'use client';

import { signInSchema } from '@jabstep/shared';
import { LoaderCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/Fields';
import { Form } from '../../ui/Form';
import { Wordmark } from '../../ui/Wordmark';
import { getSignedInEmail, signIn, signOut } from './sessionApi';
import { useAccess } from './useAccess';

function AccessCard({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-8 p-4">
      <Wordmark />
      <div className="panel flex w-full max-w-sm flex-col p-6">
        <h1 className="font-display text-3xl tracking-widest">{title}</h1>
        <p className="mb-5 text-dim wrap-anywhere">{message}</p>
        {children}
      </div>
    </main>
  );
}

/** Mounts `children` only while the signed-in account has the moderator role. */
export function RequireModerator({ children }: { children: ReactNode }) {
  const access = useAccess();
  switch (access) {
    case 'granted':
      return children;
    case 'checking':
      return (
        <div role="progressbar" aria-label="Loading" className="grid min-h-dvh place-items-center">
          <LoaderCircle size={32} className="text-dim motion-safe:animate-spin" />
        </div>
      );
    case 'signed_out':
      return (
        <AccessCard title="Sign in" message="For Jabstep moderators only.">
          <Form
            schema={signInSchema}
            initialValues={{ email: '', password: '' }}
            submitLabel="Sign in"
            onSubmit={signIn}
          >
            <TextField name="email" label="E-mail" type="email" autoComplete="username" />
            <TextField
              name="password"
              label="Password"
              type="password"
              autoComplete="current-password"
            />
          </Form>
        </AccessCard>
      );
    case 'denied':
      return (
        <AccessCard
          title="No access"
          message={`${getSignedInEmail()} is not a moderator. Ask an operator to grant the role.`}
        >
          <Button variant="outline" onClick={signOut}>
            Sign out
          </Button>
        </AccessCard>
      );
    case 'unreachable':
      return (
        <AccessCard
          title="No connection"
          message="We could not check your access. Check your connection and try again."
        >
          <Button variant="outline" onClick={() => location.reload()}>
            Retry
          </Button>
        </AccessCard>
      );
  }
}
