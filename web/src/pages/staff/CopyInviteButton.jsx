import { formatInviteCode } from '@madang/domain/formatters';
import { useTranslation } from 'react-i18next';

import CopyTextButton from '../../components/CopyTextButton.jsx';
import { useAcademy } from '../../hooks/useAcademy.js';
import { getAppUrl } from '../../links.js';

const CopyInviteButton = ({ inviteCode, ...props }) => {
    const { t } = useTranslation();
    const message = t('invite.message', {
        academyName: useAcademy().name,
        code: formatInviteCode(inviteCode),
        url: getAppUrl(`invite/${inviteCode}`),
    });
    return (
        <CopyTextButton text={message} {...props}>
            {t('invite.copy')}
        </CopyTextButton>
    );
};

export default CopyInviteButton;
