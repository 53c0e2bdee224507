import { describeError, getRefusal } from '@jabstep/shared';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormik, type FormikValues } from 'formik';
import { useState } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';
import { showMenu } from './menu';

/** The props that every input component takes. */
export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface FormOptions<Values, Schema extends AnyObjectSchema> {
  /** The schema that the server validates the same input with. */
  schema: Schema;
  initialValues: Values;
  onSubmit: (input: InferType<Schema>) => unknown;
}

/** A Formik form that shows a refusal beside its field, and any other failure as `submitError`. */
export function useForm<Values extends FormikValues, Schema extends AnyObjectSchema>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Schema>) {
  const [submitError, setSubmitError] = useState<unknown>(null);
  const formik = useFormik<Values>({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, helpers) {
      setSubmitError(null);
      // Formik validates empty strings as `undefined`, so casting must treat them the same way.
      const filledValues = Object.fromEntries(
        Object.entries(values).filter(([, value]) => value !== ''),
      );
      try {
        await onSubmit(schema.cast(filledValues));
      } catch (error) {
        const field = getRefusal(error)?.field;
        if (field && field in initialValues) helpers.setFieldError(field, describeError(error));
        else setSubmitError(error);
      }
    },
  });

  function bindField(name: string): FieldProps<unknown> {
    return {
      value: formik.values[name],
      onChange: (value) => void formik.setFieldValue(name, value),
      error: formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined,
    };
  }

  const fields = Object.fromEntries(
    Object.keys(initialValues).map((name) => [name, bindField(name)]),
  ) as { [Name in keyof Values]: FieldProps<Values[Name]> };

  function setFields(changes: Partial<Values>) {
    void formik.setValues((values) => ({ ...values, ...changes }));
  }

  function submit() {
    if (!formik.isSubmitting) void formik.submitForm();
  }

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting,
    hasAttemptedSubmit: formik.submitCount > 0,
    firstFieldError: Object.keys(initialValues)
      .map((name) => bindField(name).error)
      .find(Boolean),
    submitError,
    fields,
    setFields,
    submit,
  };
}

/** Asks before navigation closes the screen while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    showMenu({
      title: 'Discard what you entered?',
      options: [
        { label: 'Discard', isDestructive: true, onPress: () => navigation.dispatch(data.action) },
      ],
      cancelLabel: 'Keep editing',
    }),
  );
}
