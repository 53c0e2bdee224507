import { useEffect, useRef, useState } from 'react';
import type { AnyObjectSchema } from 'yup';
import { Button, type ButtonProps } from './Button';
import { DecisionForm, type DecisionFormProps } from './DecisionForm';

interface DecisionButtonProps<Schema extends AnyObjectSchema> extends DecisionFormProps<Schema> {
  label: string;
  buttonProps?: ButtonProps;
  title: string;
  description: string;
}

/** A button that opens a `DecisionForm` in a modal dialog. */
export function DecisionButton<Schema extends AnyObjectSchema>({
  label,
  buttonProps,
  title,
  description,
  onSuccess,
  ...formProps
}: DecisionButtonProps<Schema>) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    if (isOpen) dialogRef.current?.showModal();
    else dialogRef.current?.close();
  }, [isOpen]);

  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <Button variant="outline" {...buttonProps} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      <dialog
        ref={dialogRef}
        aria-label={title}
        onClose={closeDialog}
        className="m-auto w-lg bg-transparent text-left whitespace-normal text-ink backdrop:bg-page/80"
      >
        {isOpen && (
          <div className="panel p-6">
            <h2 className="font-display text-3xl tracking-wider wrap-anywhere">{title}</h2>
            <p className="mt-1 mb-4 text-dim">{description}</p>
            <DecisionForm
              {...formProps}
              onCancel={closeDialog}
              onSuccess={() => {
                closeDialog();
                onSuccess?.();
              }}
            />
          </div>
        )}
      </dialog>
    </>
  );
}
