import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Keeps the identity of `value` until its content changes, so that its consumers skip rendering. */
export function useStableValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const stableValue = replaceEqualDeep(previousValue, value);
  if (stableValue !== previousValue) setPreviousValue(stableValue);
  return stableValue;
}
