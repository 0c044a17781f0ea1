import { useContext, type Context } from 'react';

export const useRequired = <T>(context: Context<T | null>): T => {
  const value = useContext(context);
  if (value === null) throw new Error('This component must be rendered inside a Lulltap root.');
  return value;
};
