import { joinDetails } from '@madang/domain/formatters';
import { QRCodeSVG } from 'qrcode.react';
import { useTranslation } from 'react-i18next';

import Mark from '../../components/Mark.jsx';
import Page from '../../components/Page.jsx';
import { useAcademy } from '../../hooks/useAcademy.js';
import { getSiteUrl } from '../../links.js';
import classes from './print.module.css';
import Printable from './Printable.jsx';
import PrintButton from './PrintButton.jsx';

const PosterPage = () => {
    const { t } = useTranslation();
    const { name, programs, joinCode } = useAcademy();
    const url = getSiteUrl(`/apply/${joinCode}`);

    return (
        <Page
            title={t('nav.poster')}
            description={t('poster.description')}
            action={<PrintButton>{t('poster.print')}</PrintButton>}
        >
            <div className={classes.posterFrame}>
                <Printable className={classes.poster}>
                    <div className={classes.posterHero}>
                        <Mark />
                        <b>{t('poster.headline')}</b>
                        <h2>{name}</h2>
                        <p>{joinDetails(...programs)}</p>
                    </div>
                    <div className={classes.posterDetails}>
                        <QRCodeSVG value={url} level="M" title={t('poster.qrCode')} />
                        <div>
                            <b>{t('poster.scan')}</b>
                            <p>{t('poster.enterCode')}</p>
                            <strong>{joinCode}</strong>
                        </div>
                        <p className={classes.url}>{url}</p>
                    </div>
                </Printable>
            </div>
        </Page>
    );
};

export default PosterPage;
