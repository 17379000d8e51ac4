import { describeFailure } from '@madang/domain/failures';
import { createFormatters } from '@madang/domain/formatters';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns `t`, `language`, the formatters of that language, and `describeFailure`. */
export const useText = () => {
    const { t, i18n } = useTranslation();
    const { language } = i18n;

    return useMemo(
        () => ({
            ...createFormatters(language),
            t,
            language,
            describeFailure: (failure) => describeFailure(t, failure),
        }),
        [t, language],
    );
};
