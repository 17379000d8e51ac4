import { Badge } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export const ROLE_COLORS = { operator: 'primary', instructor: 'info' };

const RoleBadge = ({ role }) => {
    const { t } = useTranslation();
    return <Badge color={ROLE_COLORS[role]}>{t(`roles.${role}`)}</Badge>;
};

export default RoleBadge;
