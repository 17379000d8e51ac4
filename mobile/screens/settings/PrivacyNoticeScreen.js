import { PRIVACY_NOTICE } from '@madang/domain/privacy/notice';

import { Screen, ScrollBody, TextSections } from '../../components';
import { useText } from '../../src/hooks/useText';

const PrivacyNoticeScreen = () => {
    const { t, language } = useText();
    return (
        <Screen title={t('settings.privacyNotice')}>
            <ScrollBody>
                <TextSections sections={PRIVACY_NOTICE[language]} />
            </ScrollBody>
        </Screen>
    );
};

export default PrivacyNoticeScreen;
