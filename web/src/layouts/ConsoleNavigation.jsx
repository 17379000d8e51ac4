import { NativeSelect, Stack, Text } from '@mantine/core';
import {
    mdiAccountGroupOutline,
    mdiDomain,
    mdiEmailOutline,
    mdiHomeOutline,
    mdiQrcode,
    mdiTrayArrowDown,
    mdiTrayArrowUp,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

import Icon from '../components/Icon.jsx';
import classes from './layouts.module.css';

const ICONS_BY_ROUTE = {
    dashboard: mdiHomeOutline,
    academy: mdiDomain,
    staff: mdiAccountGroupOutline,
    import: mdiTrayArrowUp,
    invites: mdiEmailOutline,
    poster: mdiQrcode,
    export: mdiTrayArrowDown,
};

const ConsoleNavigation = ({ academy, academies, onSelectAcademy, onNavigate }) => {
    const { t } = useTranslation();
    return (
        <Stack component="nav" gap={4}>
            {academies.length > 1 ? (
                <NativeSelect
                    mb="sm"
                    aria-label={t('nav.switchAcademy')}
                    data={academies.map(({ id, name }) => ({ value: id, label: name }))}
                    value={academy.id}
                    onChange={({ target }) => onSelectAcademy(target.value)}
                />
            ) : (
                <Text fw={700} p="sm">
                    {academy.name}
                </Text>
            )}
            {Object.entries(ICONS_BY_ROUTE).map(([route, icon]) => (
                <NavLink
                    key={route}
                    to={`/${route}`}
                    className={`${classes.link} mantine-focus-auto`}
                    onClick={onNavigate}
                >
                    <Icon path={icon} size={22} />
                    {t(`nav.${route}`)}
                </NavLink>
            ))}
        </Stack>
    );
};

export default ConsoleNavigation;
