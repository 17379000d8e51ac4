import { useTranslation } from 'react-i18next';

import Field from './Field.jsx';

const PhoneField = ({ name }) => {
    const { t } = useTranslation();
    return <Field name={name} label={t('common.phone')} type="tel" autoComplete="tel" />;
};

export default PhoneField;
