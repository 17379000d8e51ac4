import { Badge, Box, Paper, Stack } from '@mantine/core';
import { mdiBusSide, mdiPiano, mdiWalletOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import IconTile from '../../components/IconTile.jsx';
import Mark from '../../components/Mark.jsx';
import RowList, { Row } from '../../components/RowList.jsx';

const EVENTS = [
    { name: 'shuttle', icon: mdiBusSide, color: 'info' },
    { name: 'attendance', icon: mdiPiano, color: 'success' },
    { name: 'tuition', icon: mdiWalletOutline, color: 'primary' },
];

/** A decorative picture of what a parent sees in the app on one afternoon. */
const AppIllustration = () => {
    const { t } = useTranslation();
    return (
        <Stack w="100%" maw={400} m="auto" gap="sm" aria-hidden>
            <Box ta="center" mb="xs">
                <Mark size={148} />
            </Box>
            {EVENTS.map(({ name, icon, color }) => (
                <Paper key={name} radius="lg" p="md" shadow="lg" c="var(--on-surface)">
                    <RowList>
                        <Row
                            leading={<IconTile path={icon} color={color} />}
                            title={t(`landing.events.${name}.title`)}
                            badge={
                                <Badge color={color}>{t(`landing.events.${name}.status`)}</Badge>
                            }
                            description={t(`landing.events.${name}.details`)}
                        />
                    </RowList>
                </Paper>
            ))}
        </Stack>
    );
};

export default AppIllustration;
