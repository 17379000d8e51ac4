import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Returns the input props of the field `name` in the enclosing form, with its translated error. */
export const useField = (name) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ name });
    const errorCode = fieldState.error?.message;
    return { ...field, error: errorCode && t([`errors.${errorCode}`, 'errors.invalidInput']) };
};
