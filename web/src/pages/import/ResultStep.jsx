import { Button } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import LinkButton from '../../components/LinkButton.jsx';
import Notice from '../../components/Notice.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import EntryList from './EntryList.jsx';

const ResultStep = ({ createdCount, invalidEntries, onRestart }) => {
    const { t } = useTranslation();
    return (
        <Card>
            <StatusMessage
                icon={mdiCheck}
                color="success"
                title={t('import.doneTitle', { count: createdCount })}
                body={t('import.doneBody')}
            >
                <LinkButton to="/invites">{t('import.printSlips')}</LinkButton>
                <Button variant="default" onClick={onRestart}>
                    {t('import.restart')}
                </Button>
            </StatusMessage>
            {invalidEntries.length > 0 && (
                <>
                    <Notice color="warning">
                        {t('import.leftOut', { count: invalidEntries.length })}
                    </Notice>
                    <EntryList entries={invalidEntries} />
                </>
            )}
        </Card>
    );
};

export default ResultStep;
