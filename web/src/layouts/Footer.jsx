import { Anchor, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

const LINKS = { '/privacy': 'nav.privacy', '/delete-account': 'nav.deletion' };

const Footer = () => {
    const { t } = useTranslation();
    return (
        <Group component="footer" className="screen-only" justify="center" gap={0} pb="md">
            {Object.entries(LINKS).map(([path, labelKey]) => (
                <Anchor key={path} component={Link} to={path} size="sm" c="dimmed" fw={400} p="sm">
                    {t(labelKey)}
                </Anchor>
            ))}
        </Group>
    );
};

export default Footer;
