import { formatInviteCode } from '@madang/domain/formatters';
import { Box, Group, Text, Title } from '@mantine/core';
import map from 'lodash/map.js';
import { QRCodeSVG } from 'qrcode.react';
import { useTranslation } from 'react-i18next';

import Mark from '../../components/Mark.jsx';
import { getAppUrl } from '../../links.js';
import classes from './print.module.css';
import Printable from './Printable.jsx';

const InviteSlip = ({ academyName, family: { contact, students, invite } }) => {
    const { t } = useTranslation();
    const { inviteCode, expiresAt } = invite;

    return (
        <Printable className={classes.slip}>
            <Group gap="xs" wrap="nowrap">
                <Mark size={24} />
                <Text flex={1} size="sm" fw={700}>
                    {academyName}
                </Text>
            </Group>
            <Title order={2} mt="sm">
                {map(students, 'name').join(', ')}
            </Title>
            <Text size="sm">
                {t('slips.greeting', { name: contact?.name ?? t('slips.unnamedGuardian') })}
            </Text>
            <Group mt="sm" gap="sm" wrap="nowrap">
                <Box flex={1} c="var(--on-surface-variant)">
                    <Text size="xs">{t('slips.instructions')}</Text>
                    <Text fz={18} fw={700} c="var(--primary)">
                        {formatInviteCode(inviteCode)}
                    </Text>
                    <Text size="xs">{t('invite.expiry', { expiresAt })}</Text>
                </Box>
                <QRCodeSVG
                    value={getAppUrl(`invite/${inviteCode}`)}
                    size={76}
                    title={t('slips.qrCode')}
                />
            </Group>
        </Printable>
    );
};

export default InviteSlip;
