import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { countries } from '../../../contract/countries';
import type { Language } from '../../../contract/schooling';

interface FormProps {
  action: string;
  submit: string;
  method?: 'get' | 'post';
  look?: 'quiet' | 'danger';
}

export function Form({
  action,
  submit,
  method = 'post',
  look,
  children,
}: PropsWithChildren<FormProps>): JSX.Element {
  return (
    <form action={action} method={method}>
      {children}
      <button class={look}>{submit}</button>
      <p role="alert" />
    </form>
  );
}

export function Input({
  label,
  ...input
}: { label: string } & JSX.IntrinsicElements['input']): JSX.Element {
  return (
    <label>
      {label}
      <input required {...input} />
    </label>
  );
}

interface ChoiceProps {
  label: string;
  name: string;
  value?: string | null;
}

export function TextArea({ label, name, value }: ChoiceProps): JSX.Element {
  return (
    <label>
      {label}
      <textarea name={name} rows={3} required>
        {value}
      </textarea>
    </label>
  );
}

export function countryOptions(language: Language): [string, string][] {
  return countries.map(({ code, name }) => [code, name[language]]);
}

export function Select({
  label,
  name,
  value,
  options,
}: ChoiceProps & { options: (readonly [value: string, label: string])[] }): JSX.Element {
  return (
    <label>
      {label}
      <select name={name}>
        {options.map(([option, text]) => (
          <option value={option} selected={option === value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
