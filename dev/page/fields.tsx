import { useId, type ReactNode } from 'react';

import type { HealthFigures } from '@src/core/health/figures';

import { setConditions, useConditions, type Conditions } from '../conditions';

type NameOf<Value> = {
  [Name in keyof Conditions]: Conditions[Name] extends Value ? Name : never;
}[keyof Conditions];

export const Check = ({ label, name }: { label: string; name: NameOf<boolean> }): ReactNode => (
  <label className="check">
    <input
      type="checkbox"
      checked={useConditions((now) => now[name])}
      onChange={({ target }) => setConditions({ [name]: target.checked })}
    />
    {label}
  </label>
);

export const Field = ({
  label,
  children,
}: {
  label: string;
  children: (id: string) => ReactNode;
}): ReactNode => {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children(id)}
    </div>
  );
};

export const Pick = ({
  label,
  name,
  from,
}: {
  label: string;
  name: NameOf<string>;
  from: object;
}): ReactNode => {
  const value = useConditions((now) => now[name]);
  return (
    <Field label={label}>
      {(id) => (
        <select
          id={id}
          value={value}
          onChange={({ target }) => setConditions({ [name]: target.value })}
        >
          {Object.keys(from).map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      )}
    </Field>
  );
};

export const Figure = ({
  label,
  name,
}: {
  label: string;
  name: keyof HealthFigures;
}): ReactNode => {
  const value = useConditions((now) => now[name]);
  return (
    <Field label={label}>
      {(id) => (
        <input
          id={id}
          type="number"
          min={0}
          step="any"
          placeholder="none"
          value={value ?? ''}
          onChange={({ target }) =>
            setConditions({ [name]: target.value ? target.valueAsNumber : null })
          }
        />
      )}
    </Field>
  );
};
