import { RowGroup, Section, ValueRow } from '../../../components';
import { useText } from '../../../src/hooks/useText';

const ApplicationFacts = ({ application }) => {
    const { t, formatDate, formatDateTime, formatWeeklyTime } = useText();
    const {
        birthDate,
        gender,
        preferredSlots,
        needsShuttle,
        pickupAddress,
        note,
        rejectReason,
        consent,
    } = application;
    return (
        <Section title={t('applications.details')}>
            <RowGroup>
                {rejectReason && (
                    <ValueRow label={t('applications.rejectReason')} value={rejectReason} />
                )}
                <ValueRow label={t('fields.birthDate')} value={formatDate(birthDate)} />
                <ValueRow label={t('fields.gender')} value={t(`fields.genders.${gender}`)} />
                <ValueRow
                    label={t('applications.preferredTimes')}
                    value={preferredSlots.map(formatWeeklyTime).join(', ')}
                />
                <ValueRow
                    label={t('applications.shuttlePickup')}
                    value={needsShuttle ? pickupAddress : t('shuttle.notUsed')}
                />
                {note !== '' && <ValueRow label={t('fields.note')} value={note} />}
                <ValueRow
                    label={t('applications.consentGiven')}
                    value={formatDateTime(consent.agreedAt)}
                />
                <ValueRow label={t('fields.reference')} value={application.ref} />
            </RowGroup>
        </Section>
    );
};

export default ApplicationFacts;
