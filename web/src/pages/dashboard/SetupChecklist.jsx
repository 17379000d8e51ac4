import { Badge, Progress } from '@mantine/core';
import {
    mdiAccountGroupOutline,
    mdiCalendarOutline,
    mdiCheck,
    mdiEmailOutline,
    mdiPaletteOutline,
    mdiSchoolOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import IconTile from '../../components/IconTile.jsx';
import LinkButton from '../../components/LinkButton.jsx';
import RowList, { Row } from '../../components/RowList.jsx';

/** Classes are created in the phone app, so that step has no `path`. */
const STEPS = [
    { name: 'programs', icon: mdiPaletteOutline, path: '/academy' },
    { name: 'staff', icon: mdiAccountGroupOutline, path: '/staff' },
    { name: 'classes', icon: mdiCalendarOutline },
    { name: 'students', icon: mdiSchoolOutline, path: '/import' },
    { name: 'parents', icon: mdiEmailOutline, path: '/invites' },
];

const SetupChecklist = ({ setup }) => {
    const { t } = useTranslation();
    const doneCount = STEPS.filter(({ name }) => setup[name].isDone).length;

    return (
        <Card
            title={t('setup.title')}
            description={t('setup.progress', { doneCount, stepCount: STEPS.length })}
        >
            <Progress value={(100 * doneCount) / STEPS.length} aria-label={t('setup.title')} />
            <RowList>
                {STEPS.map(({ name, icon, path }) => {
                    const { count, isDone } = setup[name];
                    return (
                        <Row
                            key={name}
                            leading={
                                isDone ? (
                                    <IconTile path={mdiCheck} color="success" />
                                ) : (
                                    <IconTile path={icon} />
                                )
                            }
                            title={t(`setup.${name}.title`)}
                            badge={isDone && <Badge color="success">{t('common.done')}</Badge>}
                            description={
                                isDone
                                    ? t(`setup.${name}.done`, { count })
                                    : t(`setup.${name}.hint`)
                            }
                        >
                            {path && !isDone && (
                                <LinkButton to={path} variant="light" size="sm">
                                    {t(`setup.${name}.action`)}
                                </LinkButton>
                            )}
                        </Row>
                    );
                })}
            </RowList>
        </Card>
    );
};

export default SetupChecklist;
