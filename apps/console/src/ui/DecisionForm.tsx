import { describeError, getRefusal } from '@jabstep/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { toast } from 'sonner';
import type { AnyObjectSchema } from 'yup';
import { TextField } from './Fields';
import { Form, type FormProps } from './Form';

export interface DecisionFormProps<Schema extends AnyObjectSchema> extends Omit<
  FormProps<Schema>,
  'initialValues' | 'children'
> {
  /** Initial values of the fields in `children`. */
  initialValues?: object;
  /** Says who reads the note. */
  noteHint?: string;
  shouldFocusNote?: boolean;
  successMessage: string;
  onSuccess?: () => void;
  children?: ReactNode;
}

/** A form that ends in the note for the audit log, and refreshes the page once it is submitted. */
export function DecisionForm<Schema extends AnyObjectSchema>({
  initialValues,
  noteHint = 'Only moderators read this, in the audit log.',
  shouldFocusNote,
  successMessage,
  onSubmit,
  onSuccess,
  children,
  ...formProps
}: DecisionFormProps<Schema>) {
  const queryClient = useQueryClient();
  const decision = useMutation({
    mutationFn: onSubmit,
    onSuccess() {
      toast.success(successMessage);
      onSuccess?.();
      void queryClient.invalidateQueries();
    },
    onError(error) {
      // After any other error the form must stay mounted, so that it can be submitted again.
      if (getRefusal(error)?.reason !== 'case_closed') return;
      toast.error(describeError(error));
      void queryClient.invalidateQueries();
    },
  });
  return (
    <Form
      {...formProps}
      initialValues={{ ...initialValues, note: '' }}
      onSubmit={decision.mutateAsync}
    >
      {children}
      <TextField name="note" label="Note" hint={noteHint} isMultiline autoFocus={shouldFocusNote} />
    </Form>
  );
}
