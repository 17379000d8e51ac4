import { describeFailure } from '@madang/domain/failures';
import filter from 'lodash/filter.js';
import map from 'lodash/map.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice.jsx';
import Page from '../../components/Page.jsx';
import { useAcademy } from '../../hooks/useAcademy.js';
import { useAction } from '../../hooks/useAction.js';
import { useApi } from '../../hooks/useApi.js';
import { importRoster } from '../../roster/importRoster.js';
import ProgressStep from './ProgressStep.jsx';
import ResultStep from './ResultStep.jsx';
import ReviewStep from './ReviewStep.jsx';
import SourceStep from './SourceStep.jsx';

/** The steps that follow the choice of `source`. A failed import returns to the review. */
const SourceImport = ({ source, onRestart }) => {
    const { t } = useTranslation();
    const api = useApi();
    const { id: academyId } = useAcademy();
    const [table, setTable] = useState(source.tables[0]);
    const [progress, setProgress] = useState(null);
    const [result, setResult] = useState(null);

    const submission = useAction(async (entries) => {
        const rows = map(filter(entries, { status: 'new' }), 'row');
        const onProgress = (sentCount) => setProgress({ sentCount, rowCount: rows.length });
        onProgress(0);
        const { createdCount } = await importRoster({ api, academyId, rows, onProgress });
        setResult({ createdCount, invalidEntries: filter(entries, { status: 'invalid' }) });
    });

    if (result) {
        return <ResultStep {...result} onRestart={onRestart} />;
    }
    if (submission.isPending) {
        return <ProgressStep {...progress} />;
    }
    return (
        <>
            {submission.failure && (
                <Notice color="error" title={t('import.interruptedTitle')}>
                    {describeFailure(t, submission.failure)} {t('import.interruptedBody')}
                </Notice>
            )}
            <ReviewStep
                source={source}
                table={table}
                onChangeTable={setTable}
                submission={submission}
                onRestart={onRestart}
            />
        </>
    );
};

const ImportPage = () => {
    const { t } = useTranslation();
    const [source, setSource] = useState(null);

    return (
        <Page title={t('nav.import')} description={t('import.description')}>
            {source ? (
                <SourceImport source={source} onRestart={() => setSource(null)} />
            ) : (
                <SourceStep onRead={setSource} />
            )}
        </Page>
    );
};

export default ImportPage;
