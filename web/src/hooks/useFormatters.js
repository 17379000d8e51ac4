import { createFormatters } from '@madang/domain/formatters';
import { useTranslation } from 'react-i18next';

export const useFormatters = () => createFormatters(useTranslation().i18n.language);
