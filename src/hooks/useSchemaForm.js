import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** Returns a react-hook-form form that validates against the zod `schema`. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/**
 * Like `useSchemaForm`, for a saved entity that may come from the cache. Fields that the user has
 * not edited follow `savedValues`, so a save never reverts another member's change to them.
 */
export function useEntityForm(schema, savedValues) {
  return useForm({
    resolver: zodResolver(schema),
    values: savedValues,
    resetOptions: { keepDirty: true, keepDirtyValues: true },
  });
}
