import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** Returns a react-hook-form form whose error messages are the `errorCode`s of `schema`. */
export const useSchemaForm = (schema, defaultValues) =>
    useForm({ defaultValues, resolver: zodResolver(schema, { error: () => 'invalidInput' }) });
