import { useTranslation } from 'react-i18next';

import { describeFailure } from '../i18n/describeFailure.js';
import Notice from './Notice.jsx';

const FailureNotice = ({ failure }) => {
    const { t } = useTranslation();
    return failure && <Notice color="error">{describeFailure(t, failure)}</Notice>;
};

export default FailureNotice;
