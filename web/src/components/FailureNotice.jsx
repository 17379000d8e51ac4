import { describeFailure } from '@madang/domain/failures';
import { useTranslation } from 'react-i18next';

import Notice from './Notice.jsx';

const FailureNotice = ({ failure }) => {
    const { t } = useTranslation();
    return failure && <Notice color="error">{describeFailure(t, failure)}</Notice>;
};

export default FailureNotice;
