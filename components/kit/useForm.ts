import { useRef, useState } from 'react';
import {
  get,
  useForm as useHookForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard, Platform, type TextInput } from 'react-native';
import { describeProblem } from '../../core/api/refusal';
import { reportFault } from '../../lib/crashReports';
import { haptics } from '../../lib/haptics';
import { isRefusal, problemsIn } from '../../lib/problems';
import { useWording } from '../../lib/wording';

type Focusable = Pick<TextInput, 'focus' | 'blur' | 'isFocused'>;

interface FormOptions<Values> {
  initial: Values;
  /**
   * Throw a `Refusal` or a `ZodError` to keep the form open with its message. `changed` holds the top-level
   * fields that differ from what was last saved. Return false when nothing was saved after all.
   */
  onSubmit: (values: Values, changed: Partial<Values>) => unknown;
  /** Where a problem's `field` is named otherwise in this form: `{ value1: 'systolic' }`. */
  fieldFor?: Record<string, string>;
}

/** The part of a form that its frame needs. */
export interface FormStatus {
  submit: () => Promise<void>;
  /** Puts the cursor in that field, unless the person has already chosen another. */
  startAt: (name: string) => void;
  busy: boolean;
  dirty: boolean;
  /** What belongs to no field on show. */
  error?: string;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  ref: (input: Focusable | null) => void;
}

export interface Form<Values extends FieldValues> extends FormStatus {
  values: Values;
  /** Spread onto any field of the kit. */
  field: <Name extends FieldPath<Values>>(name: Name) => FieldBinding<FieldPathValue<Values, Name>>;
  set: <Name extends FieldPath<Values>>(name: Name, value: FieldPathValue<Values, Name>) => void;
  focus: (name: FieldPath<Values>) => void;
  reset: (values: Values) => void;
  /** Shows an error as if `onSubmit` had thrown it. */
  refuse: (error: unknown) => void;
}

const changesIn = <Values extends FieldValues>(values: Values, saved: FieldValues = {}): Partial<Values> =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(saved[name])),
  ) as Partial<Values>;

export function useForm<Values extends FieldValues>({
  initial,
  onSubmit,
  fieldFor,
}: FormOptions<Values>): Form<Values> {
  const { t } = useWording();
  const { control, formState, getFieldState, getValues, setValue, setError, clearErrors, reset } = useHookForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
  });
  const { errors, defaultValues } = formState;
  const values = useWatch({ control }) as Values;
  const [busy, setBusy] = useState(false);
  // State changes too late to stop the second of two quick taps.
  const submitting = useRef(false);
  const [inputs] = useState(() => new Map<string, Focusable | null>());
  const namesOnShow = new Set<string>();

  const set: Form<Values>['set'] = (name, value) => {
    setValue(name, value);
    clearErrors([name, 'root' as typeof name]);
  };

  function refuse(error: unknown): void {
    if (!isRefusal(error)) reportFault(error);
    haptics.error();
    const problems = problemsIn(error).map((problem) => ({
      name: fieldFor?.[problem.field ?? ''] ?? problem.field ?? '',
      message: describeProblem(problem, t),
    }));
    // A text field comes into view as it takes the focus. Any other may be scrolled away, so the foot points to it.
    const input = problems.map(({ name }) => inputs.get(name)).find(Boolean);
    if (input) input.focus();
    else setError('root', { message: t('kit.checkFields') });
    // In reverse, so that a field shows its first problem.
    for (const { name, message } of problems.reverse())
      setError(namesOnShow.has(name) ? (name as FieldPath<Values>) : 'root', { message });
  }

  function startAt(name: string): void {
    const input = inputs.get(name);
    if ([...inputs.values()].some((other) => other !== input && other?.isFocused())) return;
    // Android raises no keyboard for a field focused before its sheet is up, and ignores a second focus.
    if (Platform.OS === 'android' && !Keyboard.isVisible()) input?.blur();
    input?.focus();
  }

  async function submit(): Promise<void> {
    if (submitting.current) return;
    submitting.current = true;
    setBusy(true);
    clearErrors();
    try {
      const outcome = await onSubmit(getValues(), changesIn(getValues(), defaultValues));
      if (outcome !== false) reset(getValues());
    } catch (error) {
      refuse(error);
    } finally {
      submitting.current = false;
      setBusy(false);
    }
  }

  return {
    values,
    busy,
    dirty: Object.keys(changesIn(values, defaultValues)).length > 0,
    error: errors.root?.message,
    submit,
    set,
    refuse,
    reset: (next) => reset(next),
    focus: (name) => inputs.get(name)?.focus(),
    startAt,
    field(name) {
      namesOnShow.add(name);
      return {
        value: get(values, name),
        error: getFieldState(name, formState).error?.message,
        onChange: (value) => set(name, value),
        ref: (input) => void inputs.set(name, input),
      };
    },
  };
}
