import { ActionIcon, Anchor, Button, Group, Menu } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { mdiAccountCircleOutline, mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import Icon from '../components/Icon.jsx';
import LinkButton from '../components/LinkButton.jsx';
import Mark from '../components/Mark.jsx';
import { useAccount } from '../hooks/useAccount.js';
import { useApi } from '../hooks/useApi.js';
import classes from './layouts.module.css';

const AccountMenu = ({ email }) => {
    const { t } = useTranslation();
    const api = useApi();
    return (
        <Menu width={260}>
            <Menu.Target>
                <ActionIcon
                    variant="subtle"
                    color="neutral"
                    size={48}
                    aria-label={t('nav.account')}
                >
                    <Icon path={mdiAccountCircleOutline} size={28} />
                </ActionIcon>
            </Menu.Target>
            <Menu.Dropdown>
                <Menu.Label>{email}</Menu.Label>
                <Menu.Item component={Link} to="/dashboard">
                    {t('nav.myAcademy')}
                </Menu.Item>
                <Menu.Item component={Link} to="/register">
                    {t('nav.register')}
                </Menu.Item>
                <Menu.Item onClick={api.signOut}>{t('nav.signOut')}</Menu.Item>
            </Menu.Dropdown>
        </Menu>
    );
};

const Header = ({ homePath = '/', menuButton }) => {
    const { t, i18n } = useTranslation();
    const { online } = useNetwork();
    const account = useAccount();
    const otherLanguage = i18n.language === 'ko' ? 'en' : 'ko';

    return (
        <header className={`${classes.header} screen-only`}>
            <Group className={classes.toolbar} gap={4} wrap="nowrap">
                {menuButton}
                <Anchor component={Link} to={homePath} className={classes.brand} underline="never">
                    <Mark size={32} />
                    {t('common.appName')}
                </Anchor>
                <Button
                    variant="subtle"
                    color="neutral"
                    size="sm"
                    px="sm"
                    lang={otherLanguage}
                    onClick={() => i18n.changeLanguage(otherLanguage)}
                >
                    {t('common.languageName', { lng: otherLanguage })}
                </Button>
                {account ? (
                    <AccountMenu email={account.email} />
                ) : (
                    <LinkButton to="/sign-in" variant="default" size="sm">
                        {t('signIn.title')}
                    </LinkButton>
                )}
            </Group>
            {!online && (
                <div className={classes.offlineBanner} role="status">
                    <Icon path={mdiCloudOffOutline} />
                    {t('common.offline')}
                </div>
            )}
        </header>
    );
};

export default Header;
