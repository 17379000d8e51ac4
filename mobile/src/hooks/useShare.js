import { formatInviteCode } from '@madang/domain/formatters';
import { INVITE_VALIDITY_DAYS } from '@madang/domain/invites/validity';

import { useMembership } from './useMembership';
import { useRuntime } from './useRuntime';
import { useText } from './useText';

/** Returns functions that open the share sheet with ready text about the open academy. */
export const useShare = () => {
    const { t } = useText();
    const { device, webServiceUrl } = useRuntime();
    const { academy } = useMembership();
    const { name: academyName, joinCode } = academy;

    return {
        shareJoinCode: () =>
            device.shareText(
                t('manage.joinCodeShareText', {
                    academyName,
                    joinCode,
                    url: `${webServiceUrl}#/apply/${joinCode}`,
                }),
            ),
        shareInvite: (inviteCode) =>
            device.shareText(
                t('invites.shareText', {
                    academyName,
                    inviteCode: formatInviteCode(inviteCode),
                    dayCount: INVITE_VALIDITY_DAYS,
                }),
            ),
    };
};
